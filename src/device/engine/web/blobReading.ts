import { transfer } from 'comlink';

/** Under file://, WebKit lets a page read a blob, but not that page's workers. */
export const pageBlobReading = {
  async readBlob(blob: Blob): Promise<ArrayBuffer> {
    const buffer = await blob.arrayBuffer();
    return transfer(buffer, [buffer]);
  },

  async decodeBlob(blob: Blob, options?: ImageBitmapOptions): Promise<ImageBitmap> {
    const bitmap = await createImageBitmap(blob, options);
    return transfer(bitmap, [bitmap]);
  },
};

/** It replaces the worker's globals, because pdf.js too decodes a very large scan from a blob. */
export function readBlobsThrough(page: typeof pageBlobReading): void {
  const decodeHere = createImageBitmap;
  globalThis.createImageBitmap = (source: ImageBitmapSource, ...rest: unknown[]) =>
    source instanceof Blob
      ? page.decodeBlob(source, rest[0] as ImageBitmapOptions | undefined)
      : Reflect.apply(decodeHere, globalThis, [source, ...rest]);

  Blob.prototype.arrayBuffer = function () {
    return page.readBlob(this);
  };
}
