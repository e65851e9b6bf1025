import { useState, type ReactNode } from 'react';
import { categoryName, errorMessage, t } from '@/language';
import type { Category } from '@/model/category';
import { Button, Dialog, TextField, useAction } from '@/ui';
import { addCategory, renameCategory } from '@/vault/categories';
import { useVault } from '../shared/vaultContext';

/** Renames the category, or adds one where none is given. */
export function NameDialog({
  category,
  onClose,
}: {
  category?: Category;
  onClose: () => void;
}): ReactNode {
  const vault = useVault();
  const [name, setName] = useState(category ? categoryName(category) : '');
  const [problem, setProblem] = useState<string>();

  const [save, saving] = useAction(async () => {
    try {
      if (!category) await addCategory(vault, name);
      // Saved unchanged, a default category would be fixed in one language.
      else if (name !== categoryName(category)) await renameCategory(vault, category.id, name);
      onClose();
    } catch (error) {
      setProblem(errorMessage(error));
    }
  });

  return (
    <Dialog
      title={t(category ? 'categories.renameTitle' : 'categories.addTitle')}
      onClose={onClose}
      actions={
        <>
          <Button kind="accent" label={t('common.save')} busy={saving} onPress={save} />
          <Button label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <TextField
        autoFocus
        label={t('categories.name')}
        value={name}
        error={problem}
        onChangeText={(typed) => {
          setName(typed);
          setProblem(undefined);
        }}
        enterKeyHint="done"
        blurOnSubmit={false}
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
