const [ASCII, SHORT, LONG, RATIONAL] = [2, 3, 4, 5];

/** Stands in the GPS tags, so that a search of the bytes shows whether they were passed on. */
export const GPS_MARKER = 'WHERE-THE-OWNER-LIVES';

const u16 = (value: number) => [(value >> 8) & 255, value & 255];
const u32 = (value: number) => [...u16(value >>> 16), ...u16(value)];
const ascii = (text: string) => [...Buffer.from(`${text}\0`)];

type Entry = [tag: number, type: number, count: number, value: number[]];

function directory(entries: Entry[]) {
  const fields = entries.flatMap(([tag, type, count, value]) => [
    ...[u16(tag), u16(type), u32(count)].flat(),
    ...[...value, 0, 0].slice(0, 4),
  ]);
  return [...u16(entries.length), ...fields, ...u32(0)];
}

const directoryLength = (entries: number) => 6 + 12 * entries;

function gpsDirectory(offset: number) {
  const values = offset + directoryLength(5);
  const angle = (...parts: number[]) => parts.flatMap((part) => [...u32(part), ...u32(1)]);
  return [
    ...directory([
      [0x01, ASCII, 2, ascii('N')],
      [0x02, RATIONAL, 3, u32(values)],
      [0x03, ASCII, 2, ascii('E')],
      [0x04, RATIONAL, 3, u32(values + 24)],
      [0x12, ASCII, GPS_MARKER.length + 1, u32(values + 48)],
    ]),
    ...angle(48, 51, 30),
    ...angle(2, 17, 40),
    ...ascii(GPS_MARKER),
  ];
}

/** The JPEG with an EXIF block, as a camera writes it. */
export function withExif(jpeg: Uint8Array, orientation: number, gps: boolean) {
  const gpsOffset = 8 + directoryLength(2);
  const entries: Entry[] = [[0x0112, SHORT, 1, u16(orientation)]];
  if (gps) entries.push([0x8825, LONG, 1, u32(gpsOffset)]);
  const block = [
    ...ascii('Exif\0'),
    ...[...Buffer.from('MM'), ...u16(42), ...u32(8)],
    ...directory(entries),
    ...(gps ? gpsDirectory(gpsOffset) : []),
  ];
  const start = Buffer.from([...u16(0xffd8), ...u16(0xffe1), ...u16(block.length + 2), ...block]);
  return new Uint8Array(Buffer.concat([start, jpeg.subarray(2)]));
}
