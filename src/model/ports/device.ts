import type { AdPorts } from './ads';
import type { CapturePorts } from './capture';
import type { EnginePorts } from './engine';
import type { LockPorts } from './lock';
import type { NotificationPorts } from './notifications';
import type { SharingPorts } from './sharing';
import type { ScratchPorts, StoragePorts } from './storage';
import type { SystemPorts } from './system';
import type { TransferPorts } from './transfer';

/** What the vault needs. Node fills these too. */
export type VaultDevice = StoragePorts &
  LockPorts &
  NotificationPorts &
  EnginePorts &
  Pick<SystemPorts, 'clock'>;

/** What the whole app needs of a phone or a browser. */
export type Device = VaultDevice &
  SystemPorts &
  ScratchPorts &
  CapturePorts &
  SharingPorts &
  TransferPorts &
  AdPorts;
