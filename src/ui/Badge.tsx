import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { makeColorStyles, radius, TONES, type Tone } from './theme';

const useBackgrounds = makeColorStyles('backgroundColor');

export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactNode {
  const backgrounds = useBackgrounds();
  const { ink, ground } = TONES[tone];
  return (
    // What is fine gets no fill, so that what needs attention stands out.
    <View style={[styles.badge, tone !== 'valid' && backgrounds[ground]]}>
      <Text variant="label" weight="semibold" color={ink}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3, borderRadius: radius.sheet },
});
