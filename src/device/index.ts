import type { Device } from '@/model/ports/device';

import { lockPorts } from './lock';
import { notificationPorts } from './notifications';
import { storagePorts } from './storage';
import { systemPorts } from './system';

export const device = {
  ...lockPorts,
  ...notificationPorts,
  ...storagePorts,
  ...systemPorts,
} as Device;

export const views = {};
