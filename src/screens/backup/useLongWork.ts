import { holdBackgroundReading } from '@/vault/derived/queue';
import { useGrace } from '../gate/useGrace';
import { useDevice, useVault } from '../shared/vaultContext';

/** Holds off auto-lock, ads, background reading and the screen's time-out while the work runs. */
export function useLongWork(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const withGrace = useGrace();
  const device = useDevice();
  const vault = useVault();
  return (work) =>
    withGrace(work).finally(holdBackgroundReading(vault)).finally(device.keepAwake?.());
}
