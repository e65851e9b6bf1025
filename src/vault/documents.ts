import { snoozeEnd } from '@/model/attention';
import { daysBetween, localDate, type CalendarDate, type Instant } from '@/model/calendar';
import { DAYS_KEPT_AFTER_DELETION, type Document } from '@/model/document';
import { VaultError } from '@/model/errors';
import { currentTerm } from '@/model/expiry';
import type { Page } from '@/model/page';
import type { OpenVault } from './types';

/** An edit must be later than the last, even on a clock that was set back, or a merge would undo it. */
export function nowOrAfter(vault: OpenVault, last?: Instant): Instant {
  const earliest = last ? Date.parse(last) + 1 : 0;
  return new Date(Math.max(vault.device.clock.now().getTime(), earliest)).toISOString();
}

type Amendment = (document: Document) => Partial<Document>;

/** For what is no edit, such as a pin: `updatedAt` stays, so it never decides a merge. */
function mark(vault: OpenVault, ids: readonly string[], amend: Amendment): Promise<void> {
  return vault.commit(({ byId }) => ({
    documents: [...new Set(ids)].map((id) => {
      const document = byId.get(id);
      if (!document) throw new VaultError('document-gone');
      return { ...document, ...amend(document) };
    }),
  }));
}

function edit(vault: OpenVault, ids: readonly string[], amend: Amendment): Promise<void> {
  return mark(vault, ids, (document) => ({
    ...amend(document),
    updatedAt: nowOrAfter(vault, document.updatedAt),
  }));
}

const now = (vault: OpenVault): Instant => vault.device.clock.now().toISOString();
const today = (vault: OpenVault): CalendarDate => localDate(vault.device.clock.now());

export function moveDocuments(vault: OpenVault, ids: string[], categoryId: string): Promise<void> {
  return edit(vault, ids, () => ({ categoryId }));
}

export function setArchived(vault: OpenVault, ids: string[], archived: boolean): Promise<void> {
  return edit(vault, ids, () => ({ archivedAt: archived ? now(vault) : undefined }));
}

export function setPinned(vault: OpenVault, ids: string[], pinned: boolean): Promise<void> {
  return mark(vault, ids, () => ({ pinned: pinned || undefined }));
}

export function snoozeDocument(vault: OpenVault, id: string, days?: number): Promise<void> {
  return mark(vault, [id], (document) => ({
    snoozedUntil: snoozeEnd(document, today(vault), days),
  }));
}

export function endSnooze(vault: OpenVault, id: string): Promise<void> {
  return mark(vault, [id], () => ({ snoozedUntil: undefined }));
}

/** The owner vouches for a date that was read from a page, or expected from a renewal. */
export function confirmDate(vault: OpenVault, id: string): Promise<void> {
  return edit(vault, [id], (document) => {
    const term = currentTerm(document, today(vault));
    return {
      dateUnchecked: undefined,
      expiryDate: term?.expiry,
      // The first term's start would no longer add up to this expiry.
      startDate: term?.expected ? undefined : document.startDate,
    };
  });
}

export function rememberPassword(
  vault: OpenVault,
  id: string,
  pageId: string,
  password: string,
): Promise<void> {
  const amend = (pages: Page[]): Page[] =>
    pages.map((page) => (page.id === pageId ? { ...page, password } : page));
  return mark(vault, [id], ({ pages, versions }) => ({
    pages: amend(pages),
    versions: versions?.map((version) => ({ ...version, pages: amend(version.pages) })),
  }));
}

/** Moves them to Recently deleted. */
export function deleteDocuments(vault: OpenVault, ids: string[]): Promise<void> {
  return mark(vault, ids, () => ({ deletedAt: now(vault) }));
}

export function bringBack(vault: OpenVault, ids: string[]): Promise<void> {
  return mark(vault, ids, () => ({ deletedAt: undefined }));
}

/** For good, with their files. It takes damaged documents too. */
export function eraseDocuments(vault: OpenVault, ids: string[]): Promise<void> {
  return vault.commit(() => ({ erase: ids }));
}

/** How many more days a deleted document can be brought back. 0 is its last day. */
export function daysLeftToBringBack(deletedAt: Instant, onDay: CalendarDate): number {
  return DAYS_KEPT_AFTER_DELETION - daysBetween(localDate(new Date(deletedAt)), onDay);
}

export function eraseLongDeleted(vault: OpenVault): Promise<void> {
  return vault.commit(({ deleted }) => ({
    erase: deleted
      .filter(({ deletedAt }) => deletedAt && daysLeftToBringBack(deletedAt, today(vault)) < 0)
      .map((document) => document.id),
  }));
}
