/** Lengths are in characters. The limits on files and pages stand in `page.ts`. */
export const LIMITS = {
  title: 120,
  notes: 2000,
  shortField: 500,
  categoryName: 40,
  details: 100,
  leadTimes: 20,
  leadDays: 3660,
  leadMonths: 120,
  periodYears: 150,
  earliestDate: '1900-01-01',
} as const;

export function shortened(text: string, longest: number): string {
  // The cut may fall inside a character that takes two units.
  return text
    .trim()
    .slice(0, longest)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}
