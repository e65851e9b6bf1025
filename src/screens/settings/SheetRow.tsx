import { useState, type ReactNode } from 'react';
import { t } from '@/language';
import { Button, ListRow, Sheet, Text, type Glyph } from '@/ui';

interface SheetRowProps {
  icon: Glyph;
  title: string;
  /** The present choice, in words. */
  chosen: string;
  note: string;
  children: ReactNode;
}

/** A setting whose choices open in a sheet. */
export function SheetRow({ icon, title, chosen, note, children }: SheetRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={chosen} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={title}
          onClose={close}
          footer={<Button kind="accent" label={t('common.done')} onPress={close} />}
        >
          <Text color="muted">{note}</Text>
          {children}
        </Sheet>
      )}
    </>
  );
}
