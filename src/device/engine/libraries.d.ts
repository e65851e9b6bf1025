// These packages ship no types. Only what the engine calls is declared.

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';

declare module 'tesseract.js-core/tesseract-core-simd-lstm.js' {
  class TessBaseAPI {
    /** Gives 0 on success, as do `SetImageFile` and `Recognize`. */
    Init(dataPath: null, language: string, engineMode: number): number;
    SaveParameters(): void;
    SetVariable(name: string, value: string): boolean;
    RestoreParameters(): void;
    /** Reads the file `/input`. */
    SetImageFile(exifOrientation: number, radians: number): number;
    Recognize(monitor: null): number;
    GetJSONText(): string;
    Clear(): void;
  }

  export default function startCore(options: {
    instantiateWasm(
      imports: WebAssembly.Imports,
      receive: (instance: WebAssembly.Instance) => void,
    ): void;
    printErr(line: string): void;
  }): Promise<{
    FS: { writeFile(path: string, bytes: Uint8Array): void };
    TessBaseAPI: typeof TessBaseAPI;
  }>;
}
