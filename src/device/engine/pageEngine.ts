import type { PageEngine } from '@/model/ports/engine';
import { engineOver } from './jobs';
import { HiddenEngine } from './phone/HiddenEngine';
import { webViewRunner } from './phone/webView';

export const engine: PageEngine = engineOver(webViewRunner);

export const engineViews = { HiddenEngine };
