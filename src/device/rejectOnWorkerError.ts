/** Settles as `reply` does. A comlink call alone never settles if its worker fails to load. */
export function rejectOnWorkerError<Result>(
  worker: Worker,
  reply: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleError = ({ message = 'its script did not load' }: ErrorEvent): void =>
      reject(new Error(`The worker failed: ${message}`));
    worker.addEventListener('error', handleError);
    void reply
      .then(resolve, reject)
      .finally(() => worker.removeEventListener('error', handleError));
  });
}
