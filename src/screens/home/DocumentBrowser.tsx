import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/language';
import {
  Button,
  Icon,
  IconButton,
  makeStyles,
  radius,
  Screen,
  space,
  Touchable,
  useLayout,
} from '@/ui';
import { LockNowButton } from '../gate/LockNowButton';
import { DocumentList } from './DocumentList';
import { ActiveFilters, CategoryChips } from './FilterChips';
import { useChangeHome, useHome } from './homeState';
import { SearchField } from './SearchField';
import { SelectionBar } from './SelectionBar';

/** Home on a phone, and the middle pane in a wide window. */
export function DocumentBrowser({ openId }: { openId?: string }): ReactNode {
  const styles = useStyles();
  const layout = useLayout();
  const selecting = useHome((home) => !!home.selection);
  const changeHome = useChangeHome();
  const [isSearchFocused, setIsSearchFocused] = useState(false);

  const actions = selecting ? (
    <Button
      kind="text"
      label={t('common.done')}
      onPress={() => changeHome({ selection: undefined })}
    />
  ) : (
    <>
      <IconButton
        icon={CalendarRange}
        color="accent"
        label={t('year.title')}
        onPress={() => router.navigate('/year')}
      />
      {layout !== 'panes' && <LockNowButton />}
    </>
  );

  return (
    <Screen
      large
      title={t('home.title')}
      actions={actions}
      scrolls={false}
      footer={selecting && <SelectionBar />}
    >
      <View style={styles.controls}>
        <SearchField isFocused={isSearchFocused} onFocusChange={setIsSearchFocused} />
        {layout !== 'panes' && <CategoryChips />}
        <ActiveFilters />
      </View>
      {/* Before the list, so that keys and screen readers reach it without passing every row. */}
      {layout === 'tabs' && !selecting && (
        <Touchable
          aria-label={t('home.add')}
          onPress={() => router.navigate('/add')}
          style={styles.add}
        >
          <Icon icon={Plus} size={28} color="onAccent" />
        </Touchable>
      )}
      <DocumentList openId={openId} isSearchFocused={isSearchFocused} />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  controls: { paddingHorizontal: space.l },
  add: {
    position: 'absolute',
    zIndex: 1,
    right: space.xl,
    bottom: space.l,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: '0 4px 12px rgba(16, 18, 22, 0.24)',
  },
}));
