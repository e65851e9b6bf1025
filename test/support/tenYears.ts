import { addDays, localDate } from '@/model/calendar';
import { deleteDocuments, setArchived } from '@/vault/documents';
import { catchUp } from '@/vault/followClock';
import { markSeen, unseenReminders } from '@/vault/reminders/queries';
import { seededRandom } from '../../dev/random';
import { addDocument, editDocument, openTestVault, testDevice } from './testVault';
import { traveller } from './zones';

/** How the simulated owner and their device behave. Chances are for each day, unless named. */
const LIFE = {
  opensUnprompted: 1 / 90,
  opensOnReminder: 1 / 15,
  opensWhenAskedTo: 4 / 5,
  leavesForMonths: 1 / 730,
  daysAway: [60, 240],
  flies: 1 / 180,
  revokesPermission: 1 / 1200,
  losesAlarms: 1 / 730,
  restartsAtOpening: 1 / 2,
};
const ZONES = ['America/Los_Angeles', 'America/St_Johns', 'Europe/Berlin', 'Asia/Kathmandu'];
const LEAD_TIMES = [[30, 7, 1], [30, 7, 1], [180, 30, 0], [7]];
const FIRST_DAY = '2027-01-08';
const DAYS = 3653;

/**
 * Lives ten years with 500 documents. It keeps its own list of what is due, apart from the
 * vault's, and returns a diary of each day for a test to judge.
 */
export async function liveTenYears(platform, seed) {
  const random = seededRandom(seed);
  const flyTo = traveller();
  flyTo('Europe/Berlin');
  const device = testDevice({ platform });
  const { system, clock } = device;
  let vault = await openTestVault(device);

  const blank = await addDocument(vault);
  const documents = Array.from({ length: 500 }, (_, index) => ({
    ...blank,
    id: `id-${index}`,
    expiryDate: addDays(FIRST_DAY, random.between(0, DAYS)),
    reminderOffsets: random.pick(LEAD_TIMES),
  }));
  await vault.commit(() => ({ documents }));
  await vault.reminders.settled();

  const daysOf = (each) => each.reminderOffsets.map((days) => addDays(each.expiryDate, -days));
  const calendar = new Map(documents.map((document) => [document.id, daysOf(document)]));

  async function dealWith(id, today) {
    const deed = random.pick(['renew', 'renew', 'archive', 'delete']);
    calendar.delete(id);
    if (deed === 'archive') return setArchived(vault, [id], true);
    if (deed === 'delete') return deleteDocuments(vault, [id]);
    const expiryDate = addDays(today, random.between(365, 5 * 365));
    calendar.set(id, daysOf(await editDocument(vault, id, { versionId: today, expiryDate })));
  }

  async function openApp(today, killed) {
    if (killed || random.chance(LIFE.restartsAtOpening)) vault = await openTestVault(device);
    else await catchUp(vault);
    const listed = await unseenReminders(vault);
    // Home says that reminders are off, and the owner turns them on again.
    system.permission = 'granted';
    await markSeen(vault);
    if (listed.length > 0) await dealWith(listed[0].documentId, today);
    await vault.reminders.reconcile();
    return listed.map(({ day, documentId }) => `${day} ${documentId}`);
  }

  const diary = [];
  let [lastOpened, awayUntil, killed, flown] = [0, 0, false, false];
  for (let count = 0; count <= DAYS; count += 1) {
    const day = addDays(FIRST_DAY, count);
    const hibernates = count - lastOpened === system.port.queue?.hibernatesAfterDays;
    if (random.chance(LIFE.flies)) {
      flyTo(random.pick(ZONES));
      flown = true;
    }
    if (random.chance(LIFE.leavesForMonths)) awayUntil = count + random.between(...LIFE.daysAway);
    if (random.chance(LIFE.revokesPermission) || hibernates) system.permission = 'denied';
    if (random.chance(LIFE.losesAlarms) || hibernates) {
      system.loseAlarms();
      killed = true;
    }

    clock.set(`${day}T18:00`);
    system.deliver();
    const due = [...calendar.keys()].filter((id) => calendar.get(id).includes(day));
    const disturbed = killed || flown || system.permission !== 'granted';
    const prompted = system.shown.some((each) =>
      random.chance(each.day ? LIFE.opensOnReminder : LIFE.opensWhenAskedTo),
    );
    const opens = count >= awayUntil && (prompted || random.chance(LIFE.opensUnprompted));
    const listed = opens || count === DAYS ? await openApp(day, killed) : undefined;
    if (listed) [lastOpened, killed, flown] = [count, false, false];
    const shown = system.shown.splice(0).map((each) => ({ ...each, on: localDate(each.at) }));
    diary.push({ day, due, shown, listed, disturbed });
  }
  return diary;
}
