import { act, render } from '@testing-library/react-native';
import { createElement } from 'react';

import { device, views } from '@/device';
import { runSelfCheck, selfCheckReport } from '@/vault/selfCheck/runSelfCheck';

import { system } from './standIns/expo-notifications';
import { keychain } from './standIns/expo-secure-store';
import { disk } from './support/disk';

test('the self-check names a web view that fails, passes the rest and leaves nothing', async () => {
  render(createElement(views.HiddenEngine));
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await device.notifications.prepare({ channel: 'Reminders', snooze: 'Snooze', renew: 'Renew' });

  const results = [];
  await runSelfCheck(device, { title: 'Title', body: 'Body' }, (result) => results.push(result));
  await act(device.engine.forget);

  const [ports, engine] = selfCheckReport(device, results).split('engine: failed');
  expect(ports).not.toMatch(/failed|skipped/);
  expect(engine).toContain('SyntaxError');
  expect([disk.filesIn(disk.root), [...keychain], system.pending]).toEqual([[], [], []]);
});
