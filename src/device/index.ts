import type { Device } from '@/model/ports/device';

import { enginePorts, engineViews } from './engine';
import { lockPorts } from './lock';
import { notificationPorts } from './notifications';
import { storagePorts } from './storage';
import { systemPorts } from './system';

export const device = {
  ...enginePorts,
  ...lockPorts,
  ...notificationPorts,
  ...storagePorts,
  ...systemPorts,
} as Device;

export const views = { ...engineViews };
