import { onTestFinished } from 'vitest';

/** From UTC−11 to UTC+14, with odd offsets, and daylight saving that starts at midnight. */
export const ZONES = [
  'Pacific/Pago_Pago',
  'Pacific/Honolulu',
  'America/Los_Angeles',
  'America/Havana',
  'America/Santiago',
  'America/St_Johns',
  'Atlantic/Azores',
  'UTC',
  'Europe/London',
  'Europe/Berlin',
  'Africa/Cairo',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
];

const HOME = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns the function that moves this process to a zone. It is back home when the test ends. */
export function traveller() {
  const flyTo = (zone) => void (process.env.TZ = zone);
  onTestFinished(() => flyTo(HOME));
  return flyTo;
}
