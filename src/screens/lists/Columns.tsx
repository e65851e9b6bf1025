import { useMemo, useState, type ReactNode } from 'react';
import {
  CHOOSABLE_ROLES,
  firstValues,
  givesExpiry,
  hasColumn,
  withRole,
  type List,
  type Role,
} from '@/formats/lists';
import { t } from '@/language';
import { shortened } from '@/model/limits';
import { Card, Chip, ChipRow, ListRow, Notice, SectionHeading, Sheet } from '@/ui';

const EXAMPLES = 2;
const LONGEST_EXAMPLE = 30;

/** What each column was taken for. A tap corrects it. */
export function Columns({
  lists,
  onChange,
}: {
  lists: List[];
  onChange(lists: List[]): void;
}): ReactNode {
  const [sheet, setSheet] = useState(0);
  const [open, setOpen] = useState(-1);
  const list = lists[sheet] as List;
  const column = list.columns[open];
  const examples = useMemo(
    () =>
      list.columns.map((_, index) =>
        firstValues(list.rows, index, EXAMPLES)
          .map((value) =>
            value.length > LONGEST_EXAMPLE ? `${shortened(value, LONGEST_EXAMPLE)}…` : value,
          )
          .join(', ')
          .replace(/\s+/g, ' '),
      ),
    [list],
  );

  function choose(role: Role): void {
    onChange(lists.map((each) => (each === list ? withRole(list, open, role) : each)));
    setOpen(-1);
  }

  return (
    <>
      <SectionHeading title={t('lists.columns')} note={t('lists.columnsHint')} />
      {lists.length > 1 && (
        <ChipRow scrolls role="radiogroup" label={t('lists.sheets')}>
          {lists.map((each, index) => (
            <Chip
              key={index}
              solid
              role="radio"
              label={each.sheet ?? each.name}
              selected={index === sheet}
              onPress={() => setSheet(index)}
            />
          ))}
        </ChipRow>
      )}
      {hasColumn(list, 'title') ? (
        !givesExpiry(list) && <Notice tone="soon" message={t('lists.chooseExpiry')} />
      ) : (
        <Notice tone="soon" message={t('lists.chooseTitle')} />
      )}
      <Card rows>
        {list.columns.map(({ name, role }, index) => (
          <ListRow
            key={index}
            title={name}
            subtitle={examples[index] || undefined}
            value={t(`lists.role.${role}`)}
            onPress={() => setOpen(index)}
          />
        ))}
      </Card>
      {column && (
        <Sheet title={column.name} onClose={() => setOpen(-1)}>
          <ChipRow role="radiogroup" label={column.name}>
            {[...new Set([...CHOOSABLE_ROLES, column.role])].map((role) => (
              <Chip
                key={role}
                role="radio"
                label={t(`lists.role.${role}`)}
                selected={role === column.role}
                onPress={() => choose(role)}
              />
            ))}
          </ChipRow>
        </Sheet>
      )}
    </>
  );
}
