import type { ScratchPorts, StoragePorts } from '@/model/ports/storage';

import { storageNamed } from './storage';

export const storagePorts: StoragePorts & ScratchPorts = {
  ...storageNamed('vault'),
  scratchStorage: storageNamed('self-check'),
};
