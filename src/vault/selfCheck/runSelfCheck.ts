import type { Device } from '@/model/ports/device';
import type { NotificationContent } from '@/model/ports/notifications';
import type { StoragePorts } from '@/model/ports/storage';

import { backupContract } from './backupContract';
import type { Contract } from './contract';
import { cryptoContract } from './cryptoContracts';
import { engineContract } from './engineContract';
import { databaseContract, filesContract } from './storageContracts';
import { notificationsContract, secretsContract } from './systemContracts';

export const PARTS = ['crypto', 'database', 'files', 'secrets', 'notifications', 'engine'] as const;

type Part = (typeof PARTS)[number];

interface CheckResult {
  promise: string;
  milliseconds: number;
  failure?: string;
}

export interface PartResult {
  part: Part;
  outcome: 'passed' | 'failed' | 'skipped';
  milliseconds: number;
  checks: CheckResult[];
}

function onScratchStorage(contract: Contract<StoragePorts>): Contract<Device> {
  const checks = Object.entries(contract).map(([promise, check]) => [
    promise,
    async ({ scratchStorage }: Device): Promise<void> => {
      await scratchStorage.eraseStorage();
      await check(scratchStorage).finally(() => scratchStorage.eraseStorage());
    },
  ]);
  return Object.fromEntries(checks);
}

/** A `VaultError` is only a code. What the system said is in its cause. */
function withCauses(error: unknown): string {
  const cause = error instanceof Error && error.cause;
  return cause ? `${error}, from ${withCauses(cause)}` : String(error);
}

async function runPart(
  device: Device,
  part: Part,
  contract: Contract<Device>,
): Promise<PartResult> {
  const checks: CheckResult[] = [];
  for (const [promise, check] of Object.entries(contract)) {
    const start = device.clock.now().getTime();
    const failure = await check(device).then(() => undefined, withCauses);
    checks.push({ promise, failure, milliseconds: device.clock.now().getTime() - start });
  }
  const verdict = checks.some((check) => check.failure) ? 'failed' : 'passed';
  return {
    part,
    outcome: checks.length > 0 ? verdict : 'skipped',
    milliseconds: checks.reduce((sum, check) => sum + check.milliseconds, 0),
    checks,
  };
}

/** Runs each port's contract on the real device. `notice` is shown as its test of notifications. */
export async function runSelfCheck(
  device: Device,
  notice: Pick<NotificationContent, 'title' | 'body'>,
  onResult: (result: PartResult) => void,
): Promise<void> {
  const mayNotify = (await device.notifications.requestPermission()) === 'granted';
  const contracts: Record<Part, Contract<Device>> = {
    crypto: cryptoContract,
    database: onScratchStorage(databaseContract),
    files: { ...onScratchStorage(filesContract), ...backupContract },
    secrets: secretsContract,
    notifications: mayNotify ? notificationsContract({ ...notice, id: 'self-check' }) : {},
    engine: engineContract,
  };
  for (const part of PARTS) onResult(await runPart(device, part, contracts[part]));
}

/** In English, for the app's makers. No check touches the vault, so none can quote from it. */
export function selfCheckReport(device: Device, results: PartResult[]): string {
  const lines = results.flatMap(({ part, outcome, checks }) => [
    `\n${part}: ${outcome}`,
    ...checks.map(
      ({ promise, milliseconds, failure }) =>
        `  ${promise}: ${failure ?? 'ok'} (${milliseconds} ms)`,
    ),
  ]);
  return [`Expiry Vault ${device.appVersion}`, device.describeHost(), ...lines].join('\n');
}
