import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { DAYS_KEPT_AFTER_DELETION, type Document } from '@/model/document';
import { Button, Dialog, IconButton, useConfirm, useToast } from '@/ui';
import { bringBack, deleteDocuments, eraseDocuments } from '@/vault/documents';
import { useVault } from '../shared/vaultContext';

export function DeleteButton({ document: { id, title } }: { document: Document }): ReactNode {
  const vault = useVault();
  const toast = useToast();
  const confirm = useConfirm();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);

  async function moveToDeleted(): Promise<void> {
    await deleteDocuments(vault, [id]);
    router.dismissTo('/');
    toast(t('detail.deletion.deleted'), {
      label: t('common.undo'),
      onPress: () => bringBack(vault, [id]),
    });
  }

  async function erase(): Promise<void> {
    close();
    const sure = await confirm({
      title: t('home.deleted.eraseTitle', { title }),
      message: t('home.deleted.eraseMessage'),
      confirmLabel: t('home.deleted.erase'),
      danger: true,
    });
    if (!sure) return;
    await eraseDocuments(vault, [id]);
    router.dismissTo('/');
    toast(t('detail.deletion.erased'));
  }

  return (
    <>
      <IconButton icon={Trash} label={t('common.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('detail.deletion.title', { title })}
          message={t('detail.deletion.message', { days: DAYS_KEPT_AFTER_DELETION })}
          onClose={close}
          actions={
            <>
              <Button kind="danger" label={t('common.delete')} onPress={moveToDeleted} />
              <Button label={t('common.cancel')} onPress={close} />
              <Button kind="text" label={t('detail.deletion.erase')} onPress={erase} />
            </>
          }
        />
      )}
    </>
  );
}
