/** What every adapter of a port must do, as checks named by their promise. A broken one throws. */
export type Contract<Ports> = Record<string, (ports: Ports) => Promise<void>>;

export function expectSame(actual: unknown, expected: unknown): void {
  const [got, wanted] = [actual, expected].map((value) => JSON.stringify(value) ?? 'undefined');
  if (got !== wanted)
    throw new Error(`Expected ${wanted?.slice(0, 200)}, got ${got?.slice(0, 200)}`);
}

export async function expectFailure(work: Promise<unknown>): Promise<void> {
  const [outcome] = await Promise.allSettled([work]);
  expectSame(outcome.status, 'rejected');
}
