/** The task queue that React itself runs on, in a browser, on a phone and in Node. */
declare module 'scheduler' {
  export const unstable_LowPriority: number;
  export function unstable_now(): number;
  export function unstable_scheduleCallback(
    priority: number,
    callback: (overdue: boolean) => void,
  ): unknown;
}
