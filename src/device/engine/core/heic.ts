import type { Bytes } from '@/model/bytes';
import type { Canvas } from '../sheet';
import { contextOf, refuseHugeImage } from './canvas';
import type { EngineHost } from './host';

interface HeifImage {
  get_width(): number;
  get_height(): number;
  is_primary(): boolean;
  display(target: ImageData, done: (filled: ImageData | null) => void): void;
}

export type StartLibheif = (options: {
  wasmBinary: Bytes;
}) => Promise<{ HeifDecoder: new () => { decode(bytes: Bytes): HeifImage[] } }>;

/** libheif applies the file's own turn and mirroring. */
export async function decodeHeic(host: EngineHost, bytes: Bytes): Promise<Canvas> {
  // WebAssembly's memory never shrinks, so each photo gets an instance that is then let go.
  const libheif = await host.startLibheif({ wasmBinary: await host.loadAsset('libheif.wasm') });
  const image = new libheif.HeifDecoder().decode(bytes).find((each) => each.is_primary());
  if (!image) throw new Error('The HEIC file holds no picture');

  const size = { width: image.get_width(), height: image.get_height() };
  refuseHugeImage(size);
  const canvas = host.createCanvas(size.width, size.height);
  const context = contextOf(canvas);
  const pixels = await new Promise<ImageData | null>((resolve) =>
    image.display(context.createImageData(size.width, size.height), resolve),
  );
  if (!pixels) throw new Error('The HEIC picture is damaged');
  context.putImageData(pixels, 0, 0);
  return canvas;
}
