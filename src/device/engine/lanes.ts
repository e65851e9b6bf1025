import pLimit from 'p-limit';
import type { Job, JobRunner, Outcome, ReadPiece } from './jobs';

const SECOND = 1000;
const IDLE_TIME = 60 * SECOND;

/** Generous, since a slow phone must finish too. It is there for a page that never would. */
function timeAllowed(job: Job): number {
  if (job.name === 'safeCopy') return (60 + 20 * job.sheets.length) * SECOND;
  return (laneOf(job) === 'ocr' ? 180 : 60) * SECOND;
}

/**
 * Runs jobs in turn on a runner that is started when it is needed. One that hangs or dies is
 * stopped, as is one that stands idle, which gives back all of its memory.
 */
function supervised(start: () => JobRunner): JobRunner {
  const inTurn = pLimit(1);
  let runner: JobRunner | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stops = 0;

  function stopRunner(): void {
    clearTimeout(timer);
    runner?.stop();
    runner = undefined;
  }

  function stopRunnerAfter(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(stopRunner, delay);
  }

  async function runNow(job: Job, readPiece: ReadPiece): Promise<Outcome> {
    runner ??= start();
    stopRunnerAfter(timeAllowed(job));
    try {
      const outcome = await runner.run(job, readPiece);
      if (outcome.failure?.code === 'engine-failed') stopRunner();
      else stopRunnerAfter(IDLE_TIME);
      return outcome;
    } catch (error) {
      stopRunner();
      throw error;
    }
  }

  return {
    run(job, readPiece) {
      const stopsBefore = stops;
      return inTurn(() => {
        // A job that was waiting when the vault locked must not open its file again.
        if (stops !== stopsBefore) throw new Error('The engine was stopped');
        return runNow(job, readPiece);
      });
    },

    stop() {
      stops++;
      stopRunner();
    },
  };
}

/** Neither the viewer nor a form ever waits behind OCR, which can take seconds. */
function laneOf(job: Job): 'viewer' | 'chores' | 'ocr' {
  if (job.name === 'readText') {
    // A photo goes on to OCR, so it is decoded there from the start.
    return job.pass === 0 && job.source.mime === 'application/pdf' ? 'chores' : 'ocr';
  }
  return job.name === 'thumbnail' || job.name === 'safeCopy' ? 'chores' : 'viewer';
}

export function inLanes(start: () => JobRunner): JobRunner {
  const lanes = { viewer: supervised(start), chores: supervised(start), ocr: supervised(start) };
  return {
    run: (job, readPiece) => lanes[laneOf(job)].run(job, readPiece),
    stop: () => Object.values(lanes).forEach((lane) => lane.stop()),
  };
}
