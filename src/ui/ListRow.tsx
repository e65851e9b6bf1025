import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { memoWithStableHandlers } from './memoWithStableHandlers';
import { Text } from './Text';
import { makeStyles, radius, space, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  /** Muted, at the far end. */
  value?: string;
  icon?: Glyph;
  iconColor?: ColorName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` gets; `null` for nothing. */
  trailing?: ReactNode;
  danger?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'muted',
  leading,
  trailing,
  danger,
  style,
  ...touchable
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const chevron = touchable.onPress && <Icon icon={ChevronRight} color="muted" />;
  const content = (
    <>
      {leading ?? (icon && <Icon icon={icon} color={danger ? 'expired' : iconColor} />)}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="value" color={danger ? 'expired' : 'text'} style={styles.shrinks}>
            {title}
          </Text>
          {value !== undefined && (
            <Text color="muted" style={styles.shrinks}>
              {value}
            </Text>
          )}
        </View>
        {subtitle !== undefined && (
          <Text variant="label" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return touchable.onPress ? (
    <Touchable {...touchable} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View role={touchable.role} style={[styles.row, style]}>
      {content}
    </View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export const SwitchRow = memoWithStableHandlers(function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
  },
  words: { flex: 1, gap: 2, paddingVertical: space.m },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  shrinks: { flexShrink: 1 },
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.muted,
    backgroundColor: colors.fill,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: { width: 17, height: 17, borderRadius: radius.round, backgroundColor: colors.muted },
  thumbOn: { width: 23, height: 23, backgroundColor: colors.onAccent },
}));
