import type { Settings } from '@/model/settings';

const MILLISECONDS_BETWEEN_ADS = 4 * 60 * 60 * 1000;
const LOAD_LIMIT_MILLISECONDS = 3000;

/** What has happened since the app's cold start. */
export interface Launch {
  /** As they were at the start, so an answer given on first launch brings no ad with it. */
  settings: Pick<Settings, 'adConsent' | 'lockOffered' | 'lastAdAt'>;
  load: 'not-begun' | 'running' | 'failed' | { tookMilliseconds: number };
  /** The vault is unlocked and Home is in front, so no camera or backup is. */
  atHome: boolean;
  /** This launch has had its ad, came from a reminder or a shared file, or has a task under way. */
  spent: boolean;
}

/** `none` is final: nothing is tried again until the next cold start. */
export function nextAdStep(launch: Launch, now: Date): 'load' | 'wait' | 'show' | 'none' {
  const { settings, load, atHome, spent } = launch;
  const firstLaunch = settings.adConsent === 'unset' || !settings.lockOffered;
  const sinceLast = settings.lastAdAt ? now.getTime() - Date.parse(settings.lastAdAt) : Infinity;
  if (spent || firstLaunch || sinceLast < MILLISECONDS_BETWEEN_ADS) return 'none';
  if (load === 'not-begun') return 'load';
  if (load === 'running') return 'wait';
  if (load === 'failed' || load.tookMilliseconds > LOAD_LIMIT_MILLISECONDS) return 'none';
  return atHome ? 'show' : 'wait';
}
