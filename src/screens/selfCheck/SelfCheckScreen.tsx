import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactNode } from 'react';

import { formatNumber, t } from '@/language';
import { Button, Card, ListRow, Screen, Text, useAnnouncement, useToast } from '@/ui';
import {
  PARTS,
  runSelfCheck,
  selfCheckReport,
  type PartResult,
} from '@/vault/selfCheck/runSelfCheck';

import { useGrace } from '../gate/useGrace';
import { useDevice } from '../shared/vaultContext';

const MARKS = {
  waiting: { icon: CircleDashed, iconColor: 'muted' },
  passed: { icon: CircleCheck, iconColor: 'valid' },
  failed: { icon: CircleX, iconColor: 'expired' },
  skipped: { icon: CircleMinus, iconColor: 'muted' },
} as const;

function verdictOf(results: PartResult[]): string {
  const outcomes = results.map((result) => result.outcome);
  if (outcomes.includes('failed')) return t('platform.selfCheck.someFailed');
  if (outcomes.includes('skipped')) return t('platform.selfCheck.someSkipped');
  return t('platform.selfCheck.allPassed');
}

function outcomeText({ outcome, milliseconds }: PartResult): string {
  return t(`platform.selfCheck.outcomes.${outcome}`, { milliseconds: formatNumber(milliseconds) });
}

export function SelfCheckScreen(): ReactNode {
  const device = useDevice();
  const withGrace = useGrace();
  const toast = useToast();
  const [results, setResults] = useState<PartResult[]>();
  const verdict = results?.length === PARTS.length ? verdictOf(results) : undefined;
  useAnnouncement(verdict);

  function run(): Promise<void> {
    setResults([]);
    const notice = { title: t('platform.selfCheck.title'), body: t('platform.selfCheck.notice') };
    const add = (result: PartResult): void => setResults((earlier = []) => [...earlier, result]);
    // Android reports its permission dialog as time in the background.
    return withGrace(() => runSelfCheck(device, notice, add));
  }

  async function copyReport(): Promise<void> {
    await device.copyText(selfCheckReport(device, results ?? []));
    toast(t('platform.selfCheck.copied'));
  }

  return (
    <Screen
      title={t('platform.selfCheck.title')}
      leave="back"
      footer={
        <>
          {!!verdict && <Button label={t('platform.selfCheck.copy')} onPress={copyReport} />}
          <Button kind="accent" label={t('platform.selfCheck.run')} onPress={run} />
        </>
      }
    >
      <Text aria-live="polite" {...(verdict ? { variant: 'row' } : { color: 'muted' })}>
        {verdict ?? t('platform.selfCheck.about')}
      </Text>
      <Card rows role="list">
        {PARTS.map((part, index) => {
          const result = results?.[index];
          const running = results?.length === index ? t('platform.selfCheck.running') : undefined;
          return (
            <ListRow
              key={part}
              role="listitem"
              title={t(`platform.selfCheck.parts.${part}`)}
              value={result ? outcomeText(result) : running}
              {...MARKS[result?.outcome ?? 'waiting']}
            />
          );
        })}
      </Card>
    </Screen>
  );
}
