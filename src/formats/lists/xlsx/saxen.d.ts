declare module 'saxen' {
  type Decode = (text: string) => string;
  export class Parser {
    on(
      event: 'openTag',
      hear: (
        name: string,
        attributes: () => Record<string, string> | false,
        decode: Decode,
      ) => void,
    ): this;
    on(event: 'closeTag' | 'cdata', hear: (text: string) => void): this;
    on(event: 'text', hear: (text: string, decode: Decode) => void): this;
    /** Both throw where the XML is malformed. */
    write(part: string): this;
    end(): void;
  }
}
