import type { PageEngine } from '@/model/ports/engine';
import { engineOver } from './jobs';
import { fetchAssetInWorker } from './web/fetchAssetInWorker';
import { createWorkers } from './web/workers';

// Relative to the page's <base>, which is the app's root on every route.
export const engine: PageEngine = engineOver(createWorkers('engine/', fetchAssetInWorker));

export const engineViews = { HiddenEngine: (): null => null };
