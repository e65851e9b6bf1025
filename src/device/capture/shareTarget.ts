import { registerRoute } from 'workbox-routing';

/** Time to unlock. A browser stops a worker that is kept busy for five minutes. */
const KEPT_MILLISECONDS = 4 * 60 * 1000;

/**
 * In the service worker: takes the files that the system shares to the installed app. They wait in
 * memory, never on the disk, until the unlocked app asks for them.
 */
export function receiveShares(scope: string): void {
  let waiting: { files: Response; collected(): void } | undefined;

  registerRoute(
    `${scope}shared-in`,
    async ({ request, event }) => {
      const files = new Response(await request.arrayBuffer(), { headers: request.headers });
      const kept = new Promise<void>((collected) => {
        waiting = { files, collected };
        setTimeout(collected, KEPT_MILLISECONDS);
      });
      (event as { waitUntil(work: Promise<void>): void }).waitUntil(kept);
      return Response.redirect(request.url, 303);
    },
    'POST',
  );

  registerRoute(`${scope}shared-in/files`, async () => {
    const response = waiting?.files ?? new Response(new FormData());
    waiting?.collected();
    waiting = undefined;
    return response;
  });
}
