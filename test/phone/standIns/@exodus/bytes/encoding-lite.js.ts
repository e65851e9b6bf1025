// The real library. It chooses its code by these globals as it loads, so it is shown a phone's.
const { Buffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
export const { getBOMEncoding, TextDecoder } = jest.requireActual('@exodus/bytes/encoding-lite.js');
Object.assign(globalThis, { Buffer, HermesInternal: undefined });
