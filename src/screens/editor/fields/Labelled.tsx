import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError, space, Text } from '@/ui';

interface LabelledProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A row of chips under its label. The row carries the accessible name itself. */
export function Labelled({ label, error, children }: LabelledProps): ReactNode {
  return (
    <View style={styles.group}>
      <View style={styles.line}>
        <Text aria-hidden variant="label" weight="semibold" color="muted">
          {label}
        </Text>
        <FieldError message={error} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 2, marginBottom: -space.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.m, paddingLeft: space.xs },
});
