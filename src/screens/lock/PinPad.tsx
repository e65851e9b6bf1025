import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/language';
import { FieldError, Icon, makeStyles, radius, space, Spinner, Text, Touchable } from '@/ui';
import { isValidSecret, PIN_DIGITS } from '@/vault/lock/rules';
import { useDevice } from '../shared/vaultContext';
import { useRoomyWindow } from './LockScreen';
import type { EntryProps } from './SecretEntry';

const KEY_SIZE = 72;
const KEY_GAP = 28;
const DOT_SIZE = 14;

export function PinPad({ onSubmit, error, note, busy, disabled }: EntryProps): ReactNode {
  const styles = useStyles();
  const { onPadKey } = useDevice();
  const [typed, setTyped] = useState('');
  const rowGap = useRoomyWindow() ? space.l : space.s;
  if (disabled && typed) setTyped('');
  const complete = isValidSecret('pin', typed);

  function press(key: string): void {
    if (key === 'Backspace') setTyped((digits) => digits.slice(0, -1));
    else if (key !== 'Enter') setTyped((digits) => (digits + key).slice(0, PIN_DIGITS.max));
    else if (complete) {
      setTyped('');
      onSubmit(typed);
    }
  }

  const hear = useEffectEvent(press);
  useEffect(() => (disabled ? undefined : onPadKey?.((key) => hear(key))), [disabled, onPadKey]);

  const digitKey = (digit: string): ReactNode => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => press(digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="title" weight="regular" maxFontSizeMultiplier={1.6}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.entry}>
      <View style={styles.display}>
        {busy && !typed ? (
          <Spinner />
        ) : (
          <View
            accessible
            role="img"
            aria-label={t('lock.digitsTyped', { count: typed.length })}
            style={styles.dots}
          >
            {[...typed].map((_, place) => (
              <View key={place} style={styles.dot} />
            ))}
          </View>
        )}
        {!typed && <FieldError message={error} />}
        {note}
      </View>
      <View style={[styles.pad, { rowGap }]}>
        {[...'123456789'].map(digitKey)}
        <Touchable
          aria-label={t('lock.eraseDigit')}
          disabled={disabled}
          onPress={() => press('Backspace')}
          style={styles.key}
        >
          <Icon icon={Delete} size={26} />
        </Touchable>
        {digitKey('0')}
        <Touchable
          aria-label={t('lock.pin.confirm')}
          disabled={!complete}
          onPress={() => press('Enter')}
          style={[styles.key, styles.confirmKey]}
        >
          <Icon icon={Check} size={28} color="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: { alignItems: 'center', gap: space.l, marginBottom: space.s },
  display: { minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  dots: { flexDirection: 'row', gap: space.l },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  pad: {
    width: 3 * KEY_SIZE + 2 * KEY_GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  digitKey: { backgroundColor: colors.fill },
  confirmKey: { backgroundColor: colors.accent },
}));
