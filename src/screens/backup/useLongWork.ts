import { useGrace } from '../gate/useGrace';
import { useDevice } from '../shared/vaultContext';

/** Holds off auto-lock, ads and the screen's time-out while the work runs. */
export function useLongWork(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const withGrace = useGrace();
  const device = useDevice();
  return (work) => withGrace(work).finally(device.keepAwake?.());
}
