import type { Device } from '@/model/ports/device';

import { adPorts } from './ads';
import { capturePorts, captureViews } from './capture';
import { enginePorts, engineViews } from './engine';
import { lockPorts } from './lock';
import { notificationPorts } from './notifications';
import { sharingPorts, sharingViews } from './sharing';
import { storagePorts } from './storage';
import { systemPorts } from './system';
import { transferPorts } from './transfer';

export const device = {
  ...adPorts,
  ...capturePorts,
  ...enginePorts,
  ...lockPorts,
  ...notificationPorts,
  ...sharingPorts,
  ...storagePorts,
  ...systemPorts,
  ...transferPorts,
} as Device;

export const views = { ...captureViews, ...engineViews, ...sharingViews };
