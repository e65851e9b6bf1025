import { createRef, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { t } from '@/language';
import { addPeriod, type CalendarDate } from '@/model/calendar';
import type { LeadTimes } from '@/model/document';
import { currentTerm, type TermDates } from '@/model/expiry';
import { shownValues, type FormStart } from '@/model/form/start';
import { meaningsOf } from '@/model/form/typedDate';
import {
  checkForm,
  type CheckedForm,
  type FormValues,
  type Problem,
  type TextName,
} from '@/model/form/values';
import { LIMITS } from '@/model/limits';
import type { TextFieldProps } from '@/ui';
import { leadTimesFor } from '@/vault/defaultLeadTimes';
import { useSnapshot, useToday } from '../../shared/vaultContext';
import type { OpenDraft } from '../useDraft';

export interface Fields extends CheckedForm, Pick<OpenDraft, 'change'> {
  values: FormValues;
  leadTimes: LeadTimes;
  /** The dates that follow from the entries that are sound. */
  term: TermDates | undefined;
  /** Wires an input to its error, which shows once the owner has left it or has tried to save. */
  input(path: string): Pick<TextFieldProps, 'ref' | 'error' | 'onBlur'>;
  text(name: TextName): TextFieldProps;
  focusedTextField: TextName | undefined;
  focus(path: string): void;
  /** Shows every error, and moves to the first input that has one. */
  pointOutProblems(): void;
}

/** Each path keeps one ref, because a new ref would render its memoized input again. */
function createInputRefCache(): (path: string) => RefObject<TextInput | null> {
  const refs: Record<string, RefObject<TextInput | null>> = {};
  return (path) => (refs[path] ??= createRef());
}

export function useFields(start: FormStart, { draft, change }: OpenDraft): Fields {
  const today = useToday();
  const categories = useSnapshot((snapshot) => snapshot.categories);
  const [getInputRef] = useState(createInputRefCache);
  const [judged, setJudged] = useState<string[]>([]);
  // The field under the cursor holds still, or a suggestion could land in front of the first letter.
  const [focused, setFocused] = useState<{ name: TextName; value: string }>();
  const held = focused && { [focused.name]: focused.value };

  const values = shownValues(start, { ...draft, values: { ...held, ...draft.values } }, categories);
  const usualLeadTimes = useSnapshot((snapshot) => leadTimesFor(snapshot, values.categoryId));
  const { fields, problems } = checkForm(values, usualLeadTimes, today);

  const input: Fields['input'] = (path) => ({
    ref: getInputRef(path),
    error: judged.includes(path) ? messageFor(path, problems[path], values, today) : undefined,
    // A field that was merely passed through is not scolded.
    onBlur: () => problems[path]?.type.match(/^(date|string)/) && setJudged([...judged, path]),
  });

  function focus(path: string): void {
    // A frame later, since the input may only now be appearing.
    requestAnimationFrame(() => getInputRef(path).current?.focus());
  }

  const sound = Object.entries(fields).filter(([name]) => !problems[name]);
  return {
    term: currentTerm(Object.fromEntries(sound), today),
    focus,
    focusedTextField: focused?.name,
    values,
    fields,
    problems,
    leadTimes: values.leadTimes ?? usualLeadTimes,
    change,
    input,
    text: (name) => ({
      ...input(name),
      label: t(`editor.field.${name}`),
      value: values[name],
      // Typing then replaces a suggestion whole.
      selectTextOnFocus: values[name] !== '' && !(name in draft.values || name in start.known),
      onChangeText: (text) => change({ [name]: text }),
      onFocus: () => setFocused({ name, value: values[name] }),
      onBlur(event) {
        setFocused(undefined);
        input(name).onBlur?.(event);
      },
    }),
    pointOutProblems() {
      const paths = Object.keys(problems);
      setJudged(paths);
      focus(paths[0] ?? '');
    },
  };
}

function messageFor(
  path: string,
  problem: Problem | undefined,
  values: FormValues,
  today: CalendarDate,
): string | undefined {
  if (!problem) return undefined;
  const { type, limit = 0 } = problem;
  if (type === 'string.max') return t('editor.problem.tooLong', { limit });
  if (path === 'title' || path === 'categoryId') return t(`editor.problem.${path}`);
  if (path === 'expiryDate' || path === 'startDate') {
    return meaningsOf(values[path], today).length > 1
      ? t('editor.problem.twoDates')
      : t('editor.problem.date', { example: addPeriod(today, { count: 1, unit: 'year' }) });
  }
  if (type !== 'any.required') {
    return t('editor.problem.period', { years: LIMITS.periodYears });
  }
  return t(path === 'term' ? 'editor.problem.term' : 'editor.problem.required');
}
