import { MEGABYTE } from '@/model/bytes';
import { createLocaleCache } from './localeCache';
import { currentLocale, t } from './translator';

const KILOBYTE = 1024;
const GIGABYTE = 1024 * MEGABYTE;

const getCachedFormatter = createLocaleCache<Intl.NumberFormat>();

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const formatter = getCachedFormatter(
    String(maximumFractionDigits),
    () => new Intl.NumberFormat(currentLocale(), { maximumFractionDigits }),
  );
  return formatter.format(value);
}

/** Takes a share from 0 to 1. */
export function formatPercent(share: number): string {
  const formatter = getCachedFormatter(
    'percent',
    () => new Intl.NumberFormat(currentLocale(), { style: 'percent' }),
  );
  return formatter.format(share);
}

export function formatFileSize(bytes: number): string {
  if (bytes < MEGABYTE) {
    return t('common.size.kilobytes', { size: formatNumber(Math.ceil(bytes / KILOBYTE)) });
  }
  const unit = bytes < GIGABYTE ? 'megabytes' : 'gigabytes';
  const amount = bytes / (bytes < GIGABYTE ? MEGABYTE : GIGABYTE);
  return t(`common.size.${unit}`, { size: formatNumber(amount, amount < 10 ? 1 : 0) });
}
