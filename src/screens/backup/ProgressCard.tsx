import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent, t } from '@/language';
import { Button, Card, ProgressBar, space, Text } from '@/ui';
import type { Progress } from './progress';
import { StageHeading } from './StageHeading';

interface ProgressCardProps {
  title: string;
  progress: Progress;
  onCancel(): void;
  children?: ReactNode;
}

export function ProgressCard({
  title,
  progress,
  onCancel,
  children,
}: ProgressCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <View style={styles.top}>
          <StageHeading title={title} />
          <Text variant="row" color="accent">
            {formatPercent(progress.share)}
          </Text>
        </View>
        <Text color="muted">{timeLeft(progress)}</Text>
      </View>
      <ProgressBar label={title} value={progress.share} />
      {children}
      <Button label={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
}

function timeLeft({ secondsLeft }: Progress): string {
  if (secondsLeft === undefined) return t('backup.progress.keepOpen');
  return secondsLeft > 55
    ? t('backup.progress.minutesLeft', { count: Math.round(secondsLeft / 60) })
    : t('backup.progress.secondsLeft', { count: 5 * Math.max(1, Math.ceil(secondsLeft / 5)) });
}

const styles = StyleSheet.create({
  card: { gap: space.l },
  words: { gap: space.xs },
  top: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.s,
  },
});
