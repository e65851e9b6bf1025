import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { t } from '@/language';
import {
  Icon,
  IconButton,
  makeStyles,
  radius,
  space,
  textStyles,
  TOUCH_TARGET,
  useColors,
} from '@/ui';
import { useChangeHome, useHome } from './homeState';
import { ListOptions } from './ListOptions';

interface SearchFieldProps {
  isFocused: boolean;
  onFocusChange(isFocused: boolean): void;
}

export function SearchField({ isFocused, onFocusChange }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { muted } = useColors();
  const query = useHome((home) => home.query);
  const changeHome = useChangeHome();
  const input = useRef<TextInput>(null);
  const [choosing, setChoosing] = useState(false);

  function clear(): void {
    changeHome({ query: '' });
    input.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <View style={styles.glass}>
        <Icon icon={Search} color="muted" />
      </View>
      <TextInput
        ref={input}
        aria-label={t('home.search.label')}
        placeholder={t('home.search.placeholder')}
        placeholderTextColor={muted}
        value={query}
        onChangeText={(typed) => changeHome({ query: typed })}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[textStyles.value, styles.input]}
      />
      {query !== '' && (
        <IconButton icon={X} color="muted" label={t('home.search.clear')} onPress={clear} />
      )}
      <IconButton
        icon={SlidersHorizontal}
        color="muted"
        label={t('home.filter.title')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <ListOptions onClose={() => setChoosing(false)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.s,
    borderRadius: radius.search,
    backgroundColor: colors.fill,
  },
  focused: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  glass: { position: 'absolute', left: 14, pointerEvents: 'none' },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingLeft: 44, color: colors.text },
}));
