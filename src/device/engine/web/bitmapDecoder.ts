/**
 * The part of `ImageDecoder` that pdf.js uses for a scan's JPEGs. Chromium's own keeps each
 * decoded page in a cache, which took a scan of 100 pages to 1 GB. Without any, as in WebKit,
 * pdf.js decodes in JavaScript, which is several times slower.
 */
export class BitmapDecoder {
  static async isTypeSupported(type: string): Promise<boolean> {
    return type === 'image/jpeg';
  }

  constructor(private readonly init: ImageDecoderInit) {}

  async decode(): Promise<{ image: ImageBitmap }> {
    const { data, desiredWidth: resizeWidth, desiredHeight: resizeHeight } = this.init;
    const blob = new Blob([data as BufferSource]);
    return { image: await createImageBitmap(blob, { resizeWidth, resizeHeight }) };
  }

  close(): void {}
}
