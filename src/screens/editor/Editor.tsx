import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { errorMessage, formatDate, t } from '@/language';
import { standingReading } from '@/model/draft';
import { hasChanges, type FormStart } from '@/model/form/start';
import { endOfTerm } from '@/model/form/values';
import type { IncomingFile } from '@/model/page';
import { Button, Deferred, Notice, Screen, space, TextField, useLayout } from '@/ui';
import { discardDrafts, splitDraft } from '@/vault/drafts';
import { dropArrivals, settleArrivals } from '@/vault/inbox';
import { useToday, useVault } from '../shared/vaultContext';
import { CategoryField } from './fields/CategoryField';
import { ExpiryField } from './fields/ExpiryField';
import { MoreDetails, NumberField } from './fields/MoreDetails';
import { RemindersField } from './fields/RemindersField';
import { TermFields } from './fields/TermFields';
import { useDateInSight } from './fields/useDateInSight';
import { useFields } from './fields/useFields';
import { DropZone } from './intake/DropZone';
import { useIntake } from './intake/useIntake';
import { Pages } from './pages/Pages';
import { PageBeside } from './pages/PageView';
import { TwinNotices } from './pages/TwinNotices';
import { useDraft } from './useDraft';
import { useLeaving } from './useLeaving';
import { useReading } from './useReading';
import { useSave } from './useSave';

interface EditorProps {
  start: FormStart;
  /** Its draft stays in a list when the owner leaves, so nothing is asked. */
  listed?: boolean;
  /** Stands under the form for as long as it is untouched. */
  aside?: ReactNode;
  /** Says what a guessed expiry rests on. */
  guessNote?: string;
  /** Offers to turn several PDFs into a list of documents, and leads to that list. */
  onSplit?(): void;
  onSaved(documentId: string): void;
}

/** The one form behind Add, Edit and Renew. */
export function Editor(props: EditorProps): ReactNode {
  const [round, setRound] = useState(0);
  return <Form key={round} {...props} onStartOver={() => setRound(round + 1)} />;
}

const ALWAYS_SHOWN = ['title', 'categoryId', 'expiryDate'];

function Form(props: EditorProps & { onStartOver(): void }): ReactNode {
  const { start, listed, aside, guessNote, onSplit, onSaved, onStartOver } = props;
  const { blank, purpose } = start;
  const vault = useVault();
  const today = useToday();
  const layout = useLayout();
  const scroll = useRef<ScrollView>(null);
  const categoryRef = useRef<View>(null);
  const intake = useIntake(blank.id);
  const openDraft = useDraft(start);
  const { draft, changePages } = openDraft;
  const form = useFields(start, openDraft);
  const stillReading = useReading(
    intake.waiting === 0 && blank.pages.length === 0 ? draft : undefined,
  );
  const reading = standingReading(draft);
  const ownDate = 'expiryDate' in draft.values || 'expiryDate' in start.known;
  const suggestedDate = ownDate ? undefined : form.fields.expiryDate;
  const { fieldRef, footerRef, hidden, justCame } = useDateInSight(suggestedDate);

  const isTypingText = form.focusedTextField !== undefined;
  const changed = hasChanges(start, draft) || intake.waiting > 0;
  const [resumed] = useState(() => !listed && hasChanges(start, draft));
  const [unfolded, setUnfolded] = useState({ details: false, term: false });
  const [selectedId, setSelectedId] = useState<string>();
  const selected = draft.pages.find(({ id }) => id === selectedId) ?? draft.pages[0];

  const { askAndDiscard, leaveBy } = useLeaving(changed && !listed, async () => {
    await dropArrivals(vault, blank.id);
    await openDraft.end(() => discardDrafts(vault, [blank.id]));
  });
  const [save, saveFailure] = useSave(start, openDraft, (id) => leaveBy(() => onSaved(id)));
  const failure = saveFailure ?? openDraft.failure;

  function take(source: () => Promise<IncomingFile[]>, replacedPageId?: string): Promise<unknown> {
    return intake.take(source, () => ({ blank, replacedPageId }));
  }

  function scrollTo(view: View | null): void {
    view?.measure((_left, top) => scroll.current?.scrollTo({ y: top - space.xl }));
  }

  // It saves the fields of the moment of the tap. Whatever is read while it runs is left out.
  async function submit(): Promise<void> {
    const paths = Object.keys(form.problems);
    if (paths.length > 0) {
      const folded = paths.some((path) => !ALWAYS_SHOWN.includes(path));
      if (folded) setUnfolded({ ...unfolded, details: true });
      if (paths[0] === 'categoryId') scrollTo(categoryRef.current);
      form.pointOutProblems();
    } else if (await settleArrivals(vault)) {
      await save({ fields: form.fields, dateUnchecked: justCame || undefined });
    } else {
      scroll.current?.scrollTo({ y: 0 });
    }
  }

  async function split(showList: () => void): Promise<void> {
    await settleArrivals(vault);
    await openDraft.end(() => splitDraft(vault, blank.id));
    leaveBy(showList);
  }

  function unfoldTerm(): void {
    setUnfolded({ ...unfolded, term: true });
    const startDate = form.fields.startDate ? form.values.startDate : { date: today };
    const expiryDate = endOfTerm({ ...form.values, startDate }, today);
    form.change({ startDate, ...('date' in expiryDate && { expiryDate }) });
    form.focus('term');
  }

  const footer = (
    <View ref={footerRef} collapsable={false} style={styles.footer}>
      {hidden && suggestedDate && (
        <Notice
          tone="accent"
          message={t('editor.read.reminder', { date: formatDate(suggestedDate, 'long') })}
          action={{ label: t('editor.read.show'), onPress: () => form.focus('expiryDate') }}
        />
      )}
      {failure !== undefined && <Notice tone="expired" message={errorMessage(failure)} />}
      <Button kind="accent" label={t('common.save')} onPress={submit} />
    </View>
  );

  return (
    <View style={styles.row}>
      <Screen
        title={t(`editor.heading.${purpose}`)}
        leave={listed ? 'back' : 'close'}
        scrollRef={scroll}
        footer={footer}
      >
        {resumed && changed && (
          <Notice
            icon={PencilLine}
            message={t('editor.draft.resumed')}
            action={{
              label: t('editor.draft.startOver'),
              onPress: async () => (await askAndDiscard()) && onStartOver(),
            }}
          />
        )}
        <Deferred when={isTypingText}>
          <Pages
            {...{ selected, intake, take, changePages }}
            pages={draft.pages}
            fileNames={draft.fileNames}
            onSelect={setSelectedId}
          />
          {onSplit && draft.pages[1]?.kind === 'pdf' && (
            <Button kind="text" label={t('editor.many.split')} onPress={() => split(onSplit)} />
          )}
          <TwinNotices draft={draft} />
        </Deferred>
        <TextField {...form.text('title')} />
        <Deferred when={isTypingText}>
          <View ref={categoryRef} collapsable={false}>
            <CategoryField
              form={form}
              scrolls={layout === 'tabs' && draft.pages.length + intake.waiting > 0}
            />
          </View>
          <View ref={fieldRef} collapsable={false}>
            <ExpiryField
              {...{ form, reading, stillReading }}
              origin={suggestedDate && !reading?.suggestions.expiry ? guessNote : undefined}
              onUseTerm={unfolded.term ? undefined : unfoldTerm}
            />
          </View>
          {unfolded.term && <TermFields form={form} setsExpiry />}
          {form.term && <RemindersField form={form} />}
        </Deferred>
        <Deferred when={form.focusedTextField === 'title'}>
          {purpose === 'renew' && <NumberField form={form} />}
          <MoreDetails
            form={form}
            open={unfolded.details}
            elsewhere={{ number: purpose === 'renew', term: unfolded.term }}
            onToggle={() => setUnfolded({ ...unfolded, details: !unfolded.details })}
          />
        </Deferred>
        {!changed && aside}
      </Screen>
      {layout === 'panes' && selected && (
        <PageBeside
          key={selected.id}
          page={selected}
          changePages={changePages}
          style={styles.beside}
        />
      )}
      <DropZone onFiles={(files) => take(async () => files)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  beside: { flex: 1, margin: space.m, marginLeft: 0 },
  footer: { gap: space.s },
});
