import type { ReactNode } from 'react';
import { formatNumber, t } from '@/language';
import { Button, Card, Chip, ChipRow, SectionHeading, Sheet, SwitchRow } from '@/ui';
import type { SheetOfFile } from '../viewer/useLeafing';
import { sheetKey, type Choices } from './safeCopyChoices';

/** The smaller megabyte, so that the copy passes whichever one an upload form means. */
const MEGABYTE = 1_000_000;
const SIZES_IN_MEGABYTES = [5, 2, 1, 0.5];

interface PagesAndSizeProps {
  sheets: SheetOfFile[];
  choices: Choices;
  onChange(choices: Choices): void;
  /** Absent while there is nothing to preview. */
  onPreview?: () => Promise<void>;
  onClose(): void;
}

export function PagesAndSize({
  sheets,
  choices,
  onChange,
  onPreview,
  onClose,
}: PagesAndSizeProps): ReactNode {
  const { leftOut, twoToAPage, maxBytes } = choices;
  const keys = sheets.map(sheetKey);
  const choose = (change: Partial<Choices>): void => onChange({ ...choices, ...change });
  const toggle = (toggled: string): void =>
    choose({ leftOut: new Set(keys.filter((key) => leftOut.has(key) !== (key === toggled))) });

  return (
    <Sheet
      title={t('detail.safeCopy.options')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('detail.safeCopy.preview')} disabled={!onPreview} onPress={onPreview} />
          <Button kind="accent" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <SectionHeading title={t('detail.safeCopy.size')} />
      <ChipRow role="radiogroup" label={t('detail.safeCopy.size')}>
        {[undefined, ...SIZES_IN_MEGABYTES].map((size) => (
          <Chip
            key={size ?? 0}
            role="radio"
            label={
              size
                ? t('common.size.megabytes', { size: formatNumber(size, 1) })
                : t('detail.safeCopy.anySize')
            }
            selected={maxBytes === (size && size * MEGABYTE)}
            onPress={() => choose({ maxBytes: size && size * MEGABYTE })}
          />
        ))}
      </ChipRow>
      {sheets.length > 1 && (
        <>
          <Card rows>
            <SwitchRow
              title={t('detail.safeCopy.twoToAPage')}
              value={twoToAPage}
              onChange={(value) => choose({ twoToAPage: value })}
            />
          </Card>
          <SectionHeading
            title={t('detail.viewer.pages')}
            note={t('detail.viewer.place', {
              number: keys.length - leftOut.size,
              total: keys.length,
            })}
          />
          <ChipRow label={t('detail.viewer.pages')}>
            <Chip
              role="checkbox"
              label={t('detail.safeCopy.all')}
              selected={leftOut.size === 0}
              onPress={() => choose({ leftOut: new Set(leftOut.size === 0 ? keys : []) })}
            />
            {keys.map((key, index) => (
              <Chip
                key={key}
                role="checkbox"
                label={formatNumber(index + 1)}
                aria-label={t('detail.viewer.page', { number: index + 1 })}
                selected={!leftOut.has(key)}
                onPress={() => toggle(key)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </Sheet>
  );
}
