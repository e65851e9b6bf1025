import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, space, Text } from '@/ui';

interface OfferCardProps {
  title: string;
  text: string;
  /** The button that takes the offer up. */
  children: ReactNode;
}

export function OfferCard({ title, text, children }: OfferCardProps): ReactNode {
  return (
    <Card>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {text}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { marginBottom: space.s } });
