import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { t } from '@/language';
import type { ExtraDetail } from '@/model/document';
import { LIMITS } from '@/model/limits';
import { Button, Card, IconButton, TextField } from '@/ui';
import type { Fields } from './useFields';

/** The owner's own labelled fields. */
export function ExtraDetails({ form }: { form: Fields }): ReactNode {
  const { details } = form.values;

  function replace(index: number, ...replacement: ExtraDetail[]): void {
    form.change({ details: details.flatMap((each, at) => (at === index ? replacement : each)) });
  }

  function add(): void {
    form.change({ details: [...details, { label: '', value: '' }] });
    form.focus(`details.${details.length}.label`);
  }

  return (
    <>
      {details.map((detail, index) => (
        <Card rows key={index}>
          <TextField
            {...form.input(`details.${index}.label`)}
            label={t('editor.more.detailLabel', { number: index + 1 })}
            placeholder={t('editor.more.detailExample')}
            value={detail.label}
            onChangeText={(label) => replace(index, { ...detail, label })}
            trailing={
              <IconButton
                icon={X}
                color="muted"
                label={t('editor.more.removeDetail', { number: index + 1 })}
                onPress={() => replace(index)}
              />
            }
          />
          <TextField
            {...form.input(`details.${index}.value`)}
            label={t('editor.more.detailValue', { number: index + 1 })}
            // An imported value may have line breaks, which a one-line input would drop.
            multiline={detail.value.includes('\n')}
            value={detail.value}
            onChangeText={(value) => replace(index, { ...detail, value })}
          />
        </Card>
      ))}
      {details.length < LIMITS.details && (
        <Button kind="text" icon={Plus} label={t('editor.more.addDetail')} onPress={add} />
      )}
    </>
  );
}
