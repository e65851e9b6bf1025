import type { LockPorts } from '@/model/ports/lock';

import { biometrics } from './biometrics';
import { host } from './host';
import { secrets } from './secrets';

export const lockPorts: LockPorts = {
  secrets,
  biometrics,
  uptime: () => performance.now(),
  ...host,
};
