import pLimit from 'p-limit';
import type { PageSource, Picture, RenderOptions } from '@/model/ports/engine';
import { perVault } from './perVault';
import type { OpenVault } from './types';

/** Enough to leaf back and to open full screen without a wait, at about 300 KB each. */
const KEPT_IN_MEMORY = 12;

const stateOf = perVault(() => ({ recent: new Map<string, Picture>(), inTurn: pLimit(1) }));

/** Equal for sources and options that give the same picture. */
export function pictureKey(source: PageSource, options?: RenderOptions): string {
  return JSON.stringify([source.key, source.crop, source.rotation, source.password, options]);
}

/**
 * Draws a sheet for the screen. The engine finishes every job that it is given, so sheets wait
 * here, and one that the owner has leafed past is never drawn and gives nothing.
 */
export async function sheetPicture(
  vault: OpenVault,
  source: PageSource,
  options: RenderOptions,
  passed: AbortSignal,
): Promise<Picture | undefined> {
  const { recent, inTurn } = stateOf(vault);
  const key = pictureKey(source, options);

  async function draw(): Promise<Picture | undefined> {
    if (passed.aborted || vault.closed.aborted) return undefined;
    return keep(recent.get(key) ?? (await vault.device.engine.render(source, options)));
  }

  function keep(picture: Picture): Picture {
    // A zoomed part is never asked for twice.
    if (options.region) return picture;
    recent.delete(key);
    recent.set(key, picture);
    const [oldest] = recent.keys();
    if (oldest && recent.size > KEPT_IN_MEMORY) recent.delete(oldest);
    return picture;
  }

  const known = recent.get(key);
  return known ? keep(known) : inTurn(draw);
}
