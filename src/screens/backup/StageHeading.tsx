import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui';
import { useFocusWithin } from '@/ui/focus';

/** Names the stage that a flow has reached. It takes the focus, whose holder has just gone. */
export function StageHeading({ title }: { title: string }): ReactNode {
  const view = useRef<View>(null);
  useFocusWithin(view);
  return (
    <View ref={view} accessible role="heading" aria-level={2} tabIndex={-1} style={styles.heading}>
      <Text variant="heading">{title}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1, outlineWidth: 0, boxShadow: 'none' },
});
