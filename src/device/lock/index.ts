import type { LockPorts } from '@/model/ports/lock';

import { secrets } from './secrets';

export const lockPorts: LockPorts = { secrets };
