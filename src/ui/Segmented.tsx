import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface SegmentedProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): unknown;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                align="center"
                color={chosen ? 'text' : 'muted'}
                weight={chosen ? 'semibold' : 'regular'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.fill },
  target: { flex: 1, minHeight: TOUCH_TARGET, padding: space.xs, borderRadius: radius.button },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.button - space.xs,
  },
  chosen: { backgroundColor: colors.surface, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.14)' },
}));
