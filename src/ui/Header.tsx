import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { IconButton } from './Button';
import { goBack } from './goBack';
import { memoWithStableHandlers } from './memoWithStableHandlers';
import { Text } from './Text';
import { space, TOUCH_TARGET } from './theme';

export interface HeaderProps {
  title?: string;
  /** A tab's header: a large title at the start of the line. */
  large?: boolean;
  /** The button that leaves the screen. */
  leave?: 'back' | 'close';
  /** Goes back unless given. */
  onLeave?: () => unknown;
  /** Buttons at the far end. */
  actions?: ReactNode;
}

export const Header = memoWithStableHandlers(function Header({
  title,
  large,
  leave,
  onLeave = goBack,
  actions,
}: HeaderProps): ReactNode {
  if (!title && !leave && !actions) return null;
  return (
    <View style={[styles.header, large && styles.large]}>
      {!large && (
        <View style={styles.end}>
          {leave && (
            <IconButton
              icon={leave === 'back' ? ChevronLeft : X}
              label={t(`common.${leave}`)}
              onPress={onLeave}
            />
          )}
        </View>
      )}
      <View style={styles.title}>
        {!!title && (
          <Text
            level={1}
            variant={large ? 'title' : 'row'}
            align={large ? undefined : 'center'}
            numberOfLines={2}
            // It is large already, and at twice its size would break inside a word.
            maxFontSizeMultiplier={large ? 1.15 : undefined}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.end}>{actions}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  large: {
    minHeight: 68,
    paddingTop: space.m,
    paddingBottom: space.s,
    paddingLeft: space.l + space.xs,
    paddingRight: space.s,
  },
  title: { flex: 1 },
  end: { minWidth: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
