import type { StoragePorts } from '@/model/ports/storage';

import { storageNamed } from './storage';

export const storagePorts: StoragePorts = storageNamed('vault');
