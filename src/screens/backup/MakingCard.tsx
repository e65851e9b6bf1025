import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFileSize, t } from '@/language';
import { Icon, space, Text } from '@/ui';
import { ProgressCard } from './ProgressCard';
import type { Making } from './useBackupJob';

const STEPS = ['gathered', 'encrypting', 'checking', 'saving'] as const;

export function MakingCard({ making, onCancel }: { making: Making; onCancel(): void }): ReactNode {
  const { bytes, documents } = making;
  const reached = STEPS.indexOf(making.step);
  return (
    <ProgressCard title={t('backup.progress.backingUp')} progress={making} onCancel={onCancel}>
      <View role="list" style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} role="listitem" style={styles.step}>
            {index < reached && <Icon icon={CircleCheck} color="valid" />}
            {index === reached && <Icon icon={CircleDot} color="accent" />}
            {index > reached && <Icon icon={Circle} color="muted" />}
            <Text
              color={index === reached ? 'text' : 'muted'}
              weight={index === reached ? 'semibold' : 'regular'}
              style={styles.name}
            >
              {t(`backup.steps.${step}`, { count: documents })}
            </Text>
            {index === reached && bytes && (
              <Text color="muted">
                {t('backup.progress.amount', {
                  done: formatFileSize(bytes.done),
                  total: formatFileSize(bytes.total),
                })}
              </Text>
            )}
          </View>
        ))}
      </View>
    </ProgressCard>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.l, paddingVertical: space.xs },
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
