import { expect, test } from 'vitest';
import { addDays } from '@/model/calendar';
import { deleteDocuments, setArchived, snoozeDocument } from '@/vault/documents';
import { catchUp } from '@/vault/followClock';
import { markSeen, nextReminders, remindersOf, unseenReminders } from '@/vault/reminders/queries';
import { updateSettings } from '@/vault/settings';
import { addDocument, editDocument, openTestVault, testDevice } from '../../support/testVault';
import { traveller } from '../../support/zones';

async function withPolicy(options, fields) {
  const device = testDevice(options);
  const vault = await openTestVault(device);
  const policy = { title: 'Car insurance', expiryDate: '2027-01-27', ...fields };
  const { id } = await addDocument(vault, policy);
  await vault.reminders.settled();
  return { vault, id, device, system: device.system };
}

async function states(vault, id) {
  await vault.reminders.settled();
  return (await remindersOf(vault, id)).map(({ day, state }) => `${day} ${state}`);
}

async function armedDays(vault) {
  await vault.reminders.settled();
  return [...vault.device.system.pending.values()].map(({ day }) => day).sort();
}

test('a new expiry cancels the old reminders and arms the new', async () => {
  const { vault, id, system } = await withPolicy();
  expect(await states(vault, id)).toEqual(['2027-01-20 scheduled', '2027-01-26 scheduled']);
  const ids = (await remindersOf(vault, id)).map((reminder) => reminder.notificationId);
  expect(ids).toEqual([...system.pending.keys()]);

  await editDocument(vault, id, { expiryDate: '2027-03-08' });
  expect(await states(vault, id)).toEqual([
    '2027-01-20 cancelled',
    '2027-01-26 cancelled',
    '2027-02-06 scheduled',
    '2027-03-01 scheduled',
    '2027-03-07 scheduled',
  ]);
  expect(await armedDays(vault)).toEqual(['2027-02-06', '2027-03-01', '2027-03-07']);
});

test('archiving and deleting silence a document', async () => {
  const { vault, id } = await withPolicy();
  await setArchived(vault, [id], true);
  expect(await armedDays(vault)).toEqual([]);
  await setArchived(vault, [id], false);
  expect(await armedDays(vault)).toEqual(['2027-01-20', '2027-01-26']);
  await deleteDocuments(vault, [id]);
  expect(await armedDays(vault)).toEqual([]);
});

test('a snooze adds a reminder and takes none away', async () => {
  const { vault, id } = await withPolicy();
  await snoozeDocument(vault, id);
  expect(await armedDays(vault)).toEqual(['2027-01-14', '2027-01-20', '2027-01-26']);
});

test('with 200 documents and room for 64, no reminder is dropped unannounced', async () => {
  let vault = await openTestVault();
  const { device } = vault;
  const model = await addDocument(vault);
  const documents = Array.from({ length: 200 }, (_, index) => ({
    ...model,
    id: `id-${index}`,
    expiryDate: addDays('2027-03-01', index * 5),
  }));
  await vault.commit(() => ({ documents }));
  await vault.reminders.settled();
  const reminders = await nextReminders(vault, 1000);
  expect(reminders).toHaveLength(600);
  for (const { notificationId, day } of reminders) {
    expect(notificationId !== undefined).toBe(device.system.pending.has(`reminders-${day}`));
  }

  // The owner opens the app only when a notification asks for that.
  for (let day = '2027-01-08'; day < '2030-01-01'; day = addDays(day, 1)) {
    device.clock.set(`${day}T09:05`);
    device.system.deliver();
    if (device.system.shown.at(-1)?.id === 'more-to-come') vault = await openTestVault(device);
  }
  const shown = device.system.shown.filter(({ day }) => day);
  expect(shown.map(({ day }) => day)).toEqual([...new Set(reminders.map(({ day }) => day))]);
  expect(shown.filter(({ day, at }) => at.toLocaleDateString('sv-SE') !== day)).toEqual([]);
});

test('reminders of one morning share a notification', async () => {
  const { vault, system } = await withPolicy();
  await addDocument(vault, { title: 'Permit', expiryDate: '2027-01-21' });
  await vault.reminders.settled();
  const { content } = system.pending.get('reminders-2027-01-20');
  expect(content).toMatchObject({ title: 'Permit expires tomorrow', documentId: undefined });
  expect(content.body).toContain('1 more document');
});

test('a browser shows a reminder at 09:00, once, even across a restart', async () => {
  const { vault, id, device, system } = await withPolicy({ platform: 'browser' });
  device.clock.set('2027-01-20T08:59:59');
  await catchUp(vault);
  expect(system.shown).toEqual([]);
  device.clock.set('2027-01-20T09:00');
  await Promise.all([catchUp(vault), catchUp(vault)]);
  await openTestVault(device);
  expect(system.shown).toMatchObject([
    { title: 'Car insurance expires in 7 days', documentId: id },
  ]);
});

test('reminders missed while closed are shown with the time that is left now', async () => {
  const { device, system, id } = await withPolicy({ platform: 'android' });
  system.loseAlarms();
  device.clock.set('2027-01-23T18:00');
  const vault = await openTestVault(device);
  expect(system.shown).toMatchObject([{ title: 'Car insurance expires in 4 days' }]);
  expect([...system.pending.values()]).toEqual([expect.not.objectContaining({ dead: true })]);

  expect(await unseenReminders(vault)).toMatchObject([{ documentId: id, day: '2027-01-20' }]);
  await markSeen(vault, { documentId: id });
  expect(await unseenReminders(vault)).toEqual([]);
});

test('a flight moves the alarms to 09:00 there, and repeats none that has come', async () => {
  const flyTo = traveller();
  flyTo('Asia/Tokyo');
  const { vault, device, system } = await withPolicy({ platform: 'android' });
  device.clock.set('2027-01-20T12:00Z');
  system.deliver();
  flyTo('Pacific/Honolulu');
  await catchUp(vault);
  expect(system.shown).toHaveLength(1);
  expect([...system.pending.values()]).toMatchObject([{ instant: new Date('2027-01-26T19:00Z') }]);
});

test('the hour is a setting', async () => {
  const { vault, system } = await withPolicy();
  await updateSettings(vault, { reminderHour: 18 });
  await vault.reminders.settled();
  expect([...system.pending.values()].map(({ hour }) => hour)).toEqual([18, 18]);
});

test('permission is asked at the first saved expiry, and a refusal arms nothing', async () => {
  const device = testDevice();
  Object.assign(device.system, { permission: 'unasked', answer: 'denied' });
  const vault = await openTestVault(device);
  await addDocument(vault);
  await vault.reminders.settled();
  expect(device.system.timesAsked).toBe(0);

  const { id } = await addDocument(vault, { expiryDate: '2027-01-27' });
  await expect.poll(() => vault.reminders.status.getState().permission).toBe('denied');
  expect(device.system.timesAsked).toBe(1);
  expect((await remindersOf(vault, id)).map((each) => each.notificationId)).toEqual([
    undefined,
    undefined,
  ]);

  device.system.permission = 'granted';
  await catchUp(vault);
  expect(await armedDays(vault)).toEqual(['2027-01-20', '2027-01-26']);
});

test('a reminder that the system refuses is not recorded as armed, and the owner is told', async () => {
  const device = testDevice();
  const { queue } = device.notifications;
  const { arm } = queue;
  queue.arm = (content, day, hour) =>
    day === '2027-01-20' ? Promise.reject(new Error('refused')) : arm(content, day, hour);
  const vault = await openTestVault(device);
  const { id } = await addDocument(vault, { expiryDate: '2027-01-27' });
  await vault.reminders.settled();

  expect(vault.reminders.status.getState().failed).toBe(true);
  expect(await remindersOf(vault, id)).toMatchObject([
    { notificationId: undefined },
    { notificationId: 'reminders-2027-01-26' },
  ]);
  queue.arm = arm;
  await catchUp(vault);
  expect(vault.reminders.status.getState()).toMatchObject({ coverage: { mornings: 2 } });
});

test('a contract that renews by itself keeps reminding, years on', async () => {
  const yearly = { renewsItself: true, term: { count: 1, unit: 'year' }, reminderOffsets: [7] };
  const { vault, device } = await withPolicy({}, yearly);
  expect(await armedDays(vault)).toEqual(['2027-01-20', '2028-01-20', '2029-01-20']);
  device.clock.set('2035-06-01T12:00');
  expect(await armedDays(await openTestVault(device))).toEqual([
    '2036-01-20',
    '2037-01-20',
    '2038-01-20',
  ]);
});

test('on Android one notice comes before hibernation would begin', async () => {
  const { system } = await withPolicy({ platform: 'android' }, { expiryDate: '2036-01-01' });
  expect(system.pending.get('keep-awake').day).toBe('2027-03-24');
});
