import { useCallback, useContext, useEffect, useId } from 'react';
import { t } from '@/language';
import { Button } from '../Button';
import { DialogPanel } from './Dialog';
import { OverlaysContext, setLayer } from './overlays';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

/** Asks a question. The answer is no if it is closed, or if the screen that asked goes away. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const overlays = useContext(OverlaysContext);
  const id = useId();
  const withdraw = useCallback(() => overlays.getState().layers.get(id)?.onClose(), [overlays, id]);
  useEffect(() => withdraw, [withdraw]);

  return useCallback(
    ({ title, message, confirmLabel, cancelLabel = t('common.cancel'), danger }) =>
      new Promise((resolve) => {
        const answering = (confirmed: boolean) => (): void => {
          setLayer(overlays, id, undefined);
          resolve(confirmed);
        };
        const onClose = answering(false);
        const actions = (
          <>
            <Button
              kind={danger ? 'danger' : 'accent'}
              label={confirmLabel}
              onPress={answering(true)}
            />
            <Button label={cancelLabel} onPress={onClose} />
          </>
        );
        withdraw();
        setLayer(overlays, id, {
          label: title,
          onClose,
          children: (
            <DialogPanel title={title} message={message} onClose={onClose} actions={actions} />
          ),
        });
      }),
    [overlays, id, withdraw],
  );
}
