import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emblem, space, Text, useAnnouncement, type Glyph, type Tone } from '@/ui';

interface VerdictProps {
  icon: Glyph;
  tone: Tone;
  title: string;
  message: string;
  note?: string;
}

/** The outcome of a check, at the top of its screen. */
export function Verdict({ icon, tone, title, message, note }: VerdictProps): ReactNode {
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.verdict}>
      <Emblem icon={icon} tone={tone} size={56} />
      <Text variant="heading" level={2} align="center" style={styles.heading}>
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {note !== undefined && (
        <Text variant="label" color="muted" align="center">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { alignItems: 'center', gap: space.xs, padding: space.s },
  heading: { marginTop: space.s },
});
