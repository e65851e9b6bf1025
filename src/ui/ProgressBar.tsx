import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { t } from '@/language';
import { makeStyles, radius, useColors } from './theme';

interface ProgressBarProps {
  /** Its accessible name. */
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, value || 0) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

export function Spinner({ label = t('common.loading') }: { label?: string }): ReactNode {
  return <ActivityIndicator aria-label={label} color={useColors().accent} />;
}

const useStyles = makeStyles((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.fill },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
}));
