import type { CalendarDate } from '@/model/calendar';
import { isDefaultCategory, type Category } from '@/model/category';
import { VaultError } from '@/model/errors';
import type { ExpiryStatus } from '@/model/expiry';
import { formatTimeLeft } from './dates';
import { getCachedMessage } from './localeCache';
import { t } from './translator';

export function errorMessage(error: unknown): string {
  return error instanceof VaultError
    ? t(`errors.${error.code}`, { replace: error.values })
    : t('common.unexpectedError');
}

export function categoryName({ name }: Pick<Category, 'name'>): string {
  if (!isDefaultCategory(name)) return name;
  return getCachedMessage(`category ${name}`, () => t(`common.category.${name}`));
}

/** Short facts on one line, as in "Insurance · Car". Empty ones are left out. */
export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "Soon · 20 days" */
export function badgeText(status: ExpiryStatus, expiry: CalendarDate, today: CalendarDate): string {
  const statusName = getCachedMessage(`status ${status}`, () => t(`common.status.${status}`));
  return joinFacts(statusName, formatTimeLeft(expiry, today));
}
