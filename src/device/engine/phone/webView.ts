import { createStore } from 'zustand/vanilla';
import { encoding } from '../../storage/encoding';
import type { JobRunner } from '../jobs';
import { inLanes } from '../lanes';
import { createConnection, type Connection } from './connection';

/** The web view is mounted while there is a connection, and anew for each `life`. */
export const webViewStore = createStore<{ connection?: Connection; life: number }>(() => ({
  life: 0,
}));

function openWebView(): Connection {
  const connection = createConnection(encoding);
  webViewStore.setState(({ life }) => ({ connection, life: life + 1 }));
  return connection;
}

export function closeWebView(): void {
  webViewStore.getState().connection?.stop();
  webViewStore.setState({ connection: undefined });
}

let lanesInUse = 0;

/** The lanes share one web view. It goes when the last is idle, or when any of them hangs. */
function shareWebView(): JobRunner {
  let isBusy = false;
  lanesInUse++;
  return {
    run(job, readFile) {
      isBusy = true;
      const connection = webViewStore.getState().connection ?? openWebView();
      return connection.run(job, readFile).finally(() => (isBusy = false));
    },

    stop() {
      if (--lanesInUse === 0 || isBusy) closeWebView();
    },
  };
}

/** The system ends a web view when it wants the memory, through no fault of the job. */
function withOneRetry(runner: JobRunner): JobRunner {
  let stops = 0;
  return {
    run(job, readFile) {
      const stopsBefore = stops;
      return runner.run(job, readFile).catch((error: unknown) => {
        if (stops !== stopsBefore) throw error;
        return runner.run(job, readFile);
      });
    },

    stop() {
      stops++;
      runner.stop();
    },
  };
}

export const webViewRunner = withOneRetry(inLanes(shareWebView));
