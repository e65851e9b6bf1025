import { expect, test } from 'vitest';
import { liveTenYears } from '../../support/tenYears';

const seeds = Array.from({ length: Number(process.env.SEEDS ?? 1) }, (_, index) => index + 1);

/** Checks one life, and counts its reminders and those that came on their day. */
function judge(diary, onPhone) {
  const dueOn = new Map(diary.map(({ day, due }) => [day, due]));
  const notifications = diary.flatMap(({ shown }) => shown.filter(({ day }) => day));

  const days = notifications.map(({ day }) => day);
  expect(days.length, 'no morning is announced twice').toBe(new Set(days).size);
  for (const { day, documentId } of notifications) {
    expect(dueOn.get(day), `a live date is behind the notification of ${day}`).not.toEqual([]);
    if (documentId) expect(dueOn.get(day)).toEqual([documentId]);
  }

  let sinceLastStart = [];
  for (const { day, due, listed } of diary) {
    sinceLastStart.push(...due.map((id) => `${day} ${id}`));
    if (!listed) continue;
    expect(listed.sort(), `what is shown at the start on ${day}`).toEqual(sinceLastStart.sort());
    sinceLastStart = [];
  }

  let askedToOpen = false;
  for (const { day, due, shown, listed, disturbed } of onPhone ? diary : []) {
    askedToOpen ||= shown.some(({ id }) => id === 'more-to-come');
    if (due.length > 0 && !disturbed && !askedToOpen) {
      expect(shown, 'an undisturbed phone is on time').toContainEqual(
        expect.objectContaining({ day, on: day }),
      );
    }
    if (listed) askedToOpen = false;
  }

  return {
    all: diary.flatMap(({ due }) => due).length,
    onTime: notifications.filter(({ day, on }) => day === on).flatMap(({ day }) => dueOn.get(day))
      .length,
  };
}

test.each(['ios', 'android', 'browser'])(
  'over ten years on %s, each reminder comes once or is shown at the next start',
  { timeout: 120_000 * seeds.length },
  async (platform) => {
    const total = { all: 0, onTime: 0 };
    for (const seed of seeds) {
      const { all, onTime } = judge(await liveTenYears(platform, seed), platform !== 'browser');
      expect(all).toBeGreaterThan(1000);
      total.all += all;
      total.onTime += onTime;
    }
    const share = total.onTime / total.all;
    console.log(`${platform}: ${(share * 100).toFixed(1)}% of ${total.all} came on their day`);
  },
);
