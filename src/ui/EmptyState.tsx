import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

interface EmptyStateProps {
  /** An `Emblem` or a drawing. */
  picture: ReactNode;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="heading" level={2} align="center">
        {title}
      </Text>
      <Text variant="value" color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 302,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.xl,
  },
  picture: { alignItems: 'center', marginBottom: space.m },
  message: { marginBottom: space.l },
});
