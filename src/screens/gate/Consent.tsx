import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/language';
import { Button, Card, space, Text } from '@/ui';
import { updateSettings } from '@/vault/settings';
import { LockScreen } from '../lock/LockScreen';
import { useLockableVault } from '../shared/vaultContext';

export function Consent(): ReactNode {
  const vault = useLockableVault();
  // One look for both answers, so that neither is urged.
  const answer = (label: string, adConsent: 'granted' | 'denied'): ReactNode => (
    <Button
      label={label}
      onPress={() => updateSettings(vault, { adConsent })}
      style={styles.answer}
    />
  );
  return (
    <LockScreen
      icon={ShieldCheck}
      title={t('lock.consent.title')}
      message={t('lock.consent.privacy')}
    >
      <Card style={styles.question}>
        <Text variant="row" level={2}>
          {t('lock.consent.question')}
        </Text>
        <Text>{t(vault.openAd.possible ? 'lock.consent.ads' : 'lock.consent.noAds')}</Text>
        <Text color="muted">{t('lock.consent.changeLater')}</Text>
      </Card>
      <View style={styles.answers}>
        {answer(t('lock.consent.decline'), 'denied')}
        {answer(t('lock.consent.accept'), 'granted')}
      </View>
    </LockScreen>
  );
}

const styles = StyleSheet.create({
  question: { marginVertical: space.s },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  answer: { flexGrow: 1, flexBasis: 140 },
});
