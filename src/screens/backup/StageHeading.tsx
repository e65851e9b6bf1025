import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useAnnouncement } from '@/ui';

/** Names the stage that a flow has reached, and tells a screen reader so. */
export function StageHeading({ title }: { title: string }): ReactNode {
  useAnnouncement(title);
  return (
    <View role="status" aria-live="polite" style={styles.shrinks}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
