import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { t } from '@/language';
import { Button, Emblem, EmptyState, Screen } from '@/ui';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        picture={<Emblem icon={TriangleAlert} tone="soon" />}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button kind="accent" label={t('common.tryAgain')} onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
