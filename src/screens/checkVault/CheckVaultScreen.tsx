import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactNode } from 'react';
import { t } from '@/language';
import type { Collection } from '@/model/collection';
import type { LargeFile } from '@/model/ports/transfer';
import { Button, Notice, Screen } from '@/ui';
import { checkVault, documentsHolding, mendVault, type VaultCheck } from '@/vault/checkVault';
import { OpenBackup } from '../backup/OpenBackup';
import { ProgressCard } from '../backup/ProgressCard';
import { useWatchedWork } from '../backup/useWatchedWork';
import { useGrace } from '../gate/useGrace';
import { useDevice, useSnapshot, useVault } from '../shared/vaultContext';
import { Verdict } from '../shared/Verdict';
import { DamageList } from './DamageList';

export function CheckVaultScreen(): ReactNode {
  return (
    <Screen title={t('maintenance.title')} leave="back">
      <Stage />
    </Screen>
  );
}

function Stage(): ReactNode {
  const vault = useVault();
  const snapshot = useSnapshot((whole) => whole);
  const { pickLargeFile } = useDevice();
  const withGrace = useGrace();
  const { progress, failure, run, cancel } = useWatchedWork();
  const [check, setCheck] = useState<VaultCheck & { afterMending: boolean }>();
  const [file, setFile] = useState<LargeFile>();
  useEffect(() => () => void file?.close(), [file]);

  const runCheck = (backup?: Collection): Promise<void> =>
    run(async (watch) => {
      if (check && backup) await mendVault(vault, check, backup).finally(() => setFile(undefined));
      setCheck({ ...(await checkVault(vault, watch)), afterMending: Boolean(backup) });
    });
  const pick = async (): Promise<void> => setFile(await withGrace(pickLargeFile));

  if (progress) {
    return <ProgressCard title={t('maintenance.checking')} progress={progress} onCancel={cancel} />;
  }
  if (file) {
    return (
      <OpenBackup file={file} onOpened={(backup) => void runCheck(backup)} onOtherFile={pick} />
    );
  }

  const damaged = check ? documentsHolding(snapshot, check.damagedFiles) : [];
  const count = damaged.length + snapshot.damagedIds.length;
  return (
    <>
      {!check ? (
        <Verdict
          icon={ScanSearch}
          tone="accent"
          title={t('maintenance.intro.title')}
          message={t('maintenance.intro.message')}
        />
      ) : count === 0 ? (
        <Verdict
          icon={ShieldCheck}
          tone="valid"
          title={t('maintenance.whole.title')}
          message={t('maintenance.whole.message', { count: check.pagesRead })}
        />
      ) : (
        <>
          <Verdict
            icon={ShieldAlert}
            tone="expired"
            title={t('maintenance.damaged.title', { count })}
            message={t(`maintenance.damaged.${check.afterMending ? 'notInBackup' : 'message'}`)}
          />
          <DamageList documents={damaged} damagedFiles={check.damagedFiles} />
          <Button kind="accent" label={t('maintenance.mend')} onPress={pick} />
        </>
      )}
      {failure !== undefined && <Notice tone="expired" message={failure} />}
      <Button
        kind={check ? 'quiet' : 'accent'}
        label={t(check ? 'maintenance.again' : 'maintenance.start')}
        onPress={runCheck}
      />
    </>
  );
}
