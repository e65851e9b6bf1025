import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { categoryName, formatDate, joinFacts, t } from '@/language';
import type { CalendarDate } from '@/model/calendar';
import { categoryWithId } from '@/model/category';
import { awaitsReading, standingReading } from '@/model/draft';
import { startReviewing, type ReviewedFile } from '@/model/form/review';
import { shownValues } from '@/model/form/start';
import { checkForm, filled } from '@/model/form/values';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import { Card, Chip, IconButton, space, Text, Touchable } from '@/ui';
import { amendStoredDraft, discardDrafts } from '@/vault/drafts';
import { useSnapshot, useToday, useVault } from '../../shared/vaultContext';
import { datesIn, ReadDates } from '../fields/ReadDates';
import { PageThumbnail } from '../pages/PageThumbnail';

type ReviewRowProps = Pick<ReviewedFile, 'draft' | 'twin'>;

/** What was read from one file. A tap opens the whole form for it. */
export const ReviewRow = memo(function ReviewRow({ draft, twin }: ReviewRowProps): ReactNode {
  const vault = useVault();
  const today = useToday();
  const categories = useSnapshot((snapshot) => snapshot.categories);
  const values = shownValues(startReviewing(draft, categories), draft, categories);
  const { fields, problems } = checkForm(values, STANDARD_LEAD_TIMES, today);
  const date = problems.expiryDate ? undefined : fields.expiryDate;
  const confirmed = 'expiryDate' in draft.values;
  const reading = standingReading(draft);
  const [page] = draft.pages;

  function warning(): string | undefined {
    if (twin === 'in-list') return t('editor.many.repeated');
    if (twin) return t('editor.many.twin', { title: twin.title });
    return Object.keys(problems).length > 0 ? t('editor.many.incomplete') : undefined;
  }

  function expiry(): string {
    if (date)
      return t(date < today ? 'editor.many.expired' : 'editor.many.expires', {
        date: formatDate(date),
      });
    if (awaitsReading(draft) || !reading) return t('editor.many.unread');
    if (reading.failure) return t('editor.many.unreadable');
    return t(datesIn(reading).length > 0 ? 'editor.many.unchosen' : 'editor.many.noExpiry');
  }

  function setDate(chosen: CalendarDate | undefined): Promise<void> {
    const expiryDate = chosen ? { date: chosen } : undefined;
    return amendStoredDraft(vault, draft.id, { values: filled({ ...draft.values, expiryDate }) });
  }

  return (
    <Card rows role="listitem">
      <View>
        <View style={styles.line}>
          <Touchable
            onPress={() => router.navigate(`/add?review=${draft.id}`)}
            style={styles.summary}
          >
            {page && <PageThumbnail page={page} width={44} height={56} />}
            <View style={styles.words}>
              <Text variant="row" numberOfLines={2}>
                {values.title}
              </Text>
              {!twin && (
                <Text color="muted">
                  {joinFacts(categoryName(categoryWithId(categories, values.categoryId)), expiry())}
                </Text>
              )}
              {!!warning() && (
                <Text variant="label" color="soon">
                  {warning()}
                </Text>
              )}
            </View>
          </Touchable>
          <IconButton
            icon={X}
            color="muted"
            label={t('editor.many.remove', { title: values.title })}
            onPress={() => discardDrafts(vault, [draft.id])}
          />
        </View>
        {reading && !twin && (
          <ReadDates
            reading={reading}
            chosen={date}
            onChoose={setDate}
            action={
              <Chip
                role="checkbox"
                label={t('editor.many.dateRight')}
                selected={confirmed}
                onPress={() => setDate(confirmed ? undefined : date)}
              />
            }
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, padding: 10 },
  words: { flex: 1, gap: 2 },
});
