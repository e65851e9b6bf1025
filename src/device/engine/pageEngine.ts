import type { PageEngine } from '@/model/ports/engine';
import { engineOver } from './jobs';
import { HiddenEngine } from './phone/HiddenEngine';
import { photoThumbnail } from './phone/photoThumbnail';
import { webViewRunner } from './phone/webView';

const inWebView = engineOver(webViewRunner);

export const engine: PageEngine = {
  ...inWebView,
  thumbnail: async (source) => (await photoThumbnail(source)) ?? inWebView.thumbnail(source),
};

export const engineViews = { HiddenEngine };
