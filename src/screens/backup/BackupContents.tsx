import { useMemo, type ReactNode } from 'react';
import type { Backup } from '@/formats/backup/openBackup';
import { formatDate, formatTime, t } from '@/language';
import { describeContents } from '@/language/contents';
import { localDate } from '@/model/calendar';
import { Card, Divider, Text } from '@/ui';
import { StageHeading } from './StageHeading';

const TITLES_SHOWN = 3;

export function BackupContents({ backup }: { backup: Backup }): ReactNode {
  const { createdAt, documents } = backup;
  const contents = useMemo(() => describeContents(backup), [backup]);
  const more = documents.length - TITLES_SHOWN;
  return (
    <Card>
      <StageHeading title={t('backup.restore.opens')} />
      <Text color="muted">
        {t(backup.authenticate ? 'backup.restore.checkedLater' : 'backup.restore.checked')}
      </Text>
      <Divider inset={0} />
      <Text variant="row">{contents}</Text>
      <Text color="muted">
        {t('backup.restore.madeOn', {
          date: formatDate(localDate(new Date(createdAt))),
          time: formatTime(createdAt),
        })}
      </Text>
      {documents.slice(0, TITLES_SHOWN).map(({ id, title }) => (
        <Text key={id} numberOfLines={1}>
          {title}
        </Text>
      ))}
      {more > 0 && <Text color="muted">{t('backup.restore.more', { count: more })}</Text>}
    </Card>
  );
}
