import type { Device } from '@/model/ports/device';

import { notificationPorts } from './notifications';
import { storagePorts } from './storage';
import { systemPorts } from './system';

export const device = {
  ...notificationPorts,
  ...storagePorts,
  ...systemPorts,
} as Device;

export const views = {};
