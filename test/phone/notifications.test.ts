import { Platform } from 'react-native';

import { notificationPorts } from '@/device/notifications';
import { notificationsContract } from '@/vault/selfCheck/systemContracts';

import { AndroidImportance, system } from './standIns/expo-notifications';

const { notifications } = notificationPorts;
const queue = notifications.queue!;
const onAndroid = Platform.OS === 'android';
const content = { id: 'a', title: 'Title', body: 'Body', day: '2031-12-31', documentId: 'doc' };

beforeEach(async () => {
  system.reset();
  await notifications.prepare({ channel: 'Reminders', snooze: 'Snooze', renew: 'Renew' });
});

test('the contract holds, and its notification shows', async () => {
  expect(await notifications.permission()).toBe('unasked');
  expect(await notifications.requestPermission()).toBe('granted');
  for (const check of Object.values(notificationsContract(content))) {
    await check({ notifications, clock: { now: () => new Date() } });
  }
  expect(system.onShow).toMatchObject([{ content: { title: 'Title', body: 'Body' } }]);
});

test('a refusal is final once the system will not ask again', async () => {
  system.answer = 'denied';
  expect(await notifications.requestPermission()).toBe('denied');
  if (onAndroid) await notifications.requestPermission();
  expect(await notifications.permission()).toBe('denied');
});

test("an alarm is for that hour on the owner's wall clock", async () => {
  await queue.arm(content, '2031-12-31', 9);
  expect(system.pending).toMatchObject([
    {
      firesAt: new Date(2031, 11, 31, 9),
      trigger: onAndroid ? { type: 'date', channelId: 'reminders' } : { type: 'calendar' },
    },
  ]);
});

test('the system holds as many alarms as the queue says', async () => {
  for (let index = 0; index < queue.capacity; index++) {
    await queue.arm({ ...content, id: `${index}` }, '2031-12-31', 9);
  }
  expect(await queue.armed()).toHaveLength(queue.capacity);
  await notifications.clear();
  expect(await queue.armed()).toEqual([]);
});

test('the tap that started the app is reported once, with its button', async () => {
  await queue.arm(content, '2031-12-31', 9);
  system.deliverUntil(new Date(2032, 0));
  system.tap(system.onShow[0]!, 'renew');

  const listener = jest.fn();
  notifications.onTap(listener)();
  notifications.onTap(listener)();
  expect(listener.mock.calls).toEqual([
    [{ action: 'renew', day: '2031-12-31', documentId: 'doc' }],
  ]);
  expect(system.onShow).toEqual([]);
});

test('only Android has a channel, which the owner can turn off', async () => {
  expect(await notifications.channelEnabled?.()).toBe(onAndroid || undefined);
  system.channels.set('reminders', { name: 'Reminders', importance: AndroidImportance.NONE });
  expect(await notifications.channelEnabled?.()).toBe(onAndroid ? false : undefined);
});
