import dayjs from 'dayjs';
import type { CalendarDate } from '@/model/calendar';
import { bar, box, disc, narrowed, pdfOf, words } from './sketch';

const PAPER = { width: 420, height: 540 };
const WHITE = '#FFFFFF';
const INK = '#1A1D23';
const GREY = '#585E69';
const RULE = '#D9DBE0';
const TEAL = '#1F5560';
const NAVY = '#25365F';
const GOLD = '#E3C77E';
const BRASS = '#CFA94E';
const CREAM = '#FCF6E4';
const GREEN = '#3F7055';

const ground = (color: string): string => box(color, [0, 0], PAPER.width, PAPER.height);

function smallPrint(top: number, lengths: number[]): string[] {
  return lengths.map((length, line) => bar(RULE, [43, top + 18 * line], length, 6));
}

function rings(colors: string[], centre: [number, number], radii: number[]): string[] {
  return radii.map((radius, index) => disc(colors[index % colors.length] ?? WHITE, centre, radius));
}

interface Design {
  marks(): string[];
  /** Where the number and the expiry stand. */
  factsAt: number;
  ink?: string;
}

const DESIGNS = {
  passport: {
    factsAt: 430,
    ink: GOLD,
    marks: () => [
      ground(NAVY),
      words(GOLD, [91, 100], 44, 'PASSPORT'),
      ...rings([GOLD, NAVY], [210, 255], [96, 88]),
      narrowed(210, 0.5, rings([GOLD, NAVY], [210, 255], [94, 80])),
      box(GOLD, [118, 251], 184, 8),
    ],
  },
  tenancy: {
    factsAt: 250,
    marks: () => [
      words(INK, [70, 76], 30, 'Tenancy agreement'),
      ...smallPrint(122, [334, 334, 310, 334, 190]),
      words(GREY, [40, 316], 13, 'Either side may end it with notice of three months.', 'Plain'),
      ...smallPrint(346, [334, 320, 240]),
      bar(NAVY, [41, 456], 140, 2),
      bar(NAVY, [231, 456], 140, 2),
    ],
  },
  warranty: {
    factsAt: 200,
    marks: () => [
      ground(CREAM),
      box(BRASS, [14, 14], 392, 512),
      box(CREAM, [20, 20], 380, 500),
      words('#82662B', [103, 104], 38, 'WARRANTY'),
      words(GREY, [123, 136], 16, 'Boiler, parts and labour', 'Plain'),
      box(BRASS, [180, 380], 26, 80),
      box(BRASS, [214, 380], 26, 80),
      ...rings([BRASS, CREAM], [210, 345], [60, 46, 42]),
    ],
  },
  insurance: {
    factsAt: 160,
    marks: () => [
      box(TEAL, [0, 0], PAPER.width, 112),
      words(WHITE, [40, 46], 12, 'EXAMPLE MUTUAL', 'Plain'),
      words(WHITE, [40, 78], 22, 'Certificate of motor insurance'),
      ...fact([40, 226], 'VEHICLE', 'Five-door hatchback'),
      ...fact([230, 226], 'COVER', 'Comprehensive'),
      words(GREY, [40, 300], 13, 'To cancel, give notice 14 days before it expires.', 'Plain'),
      ...smallPrint(328, [334, 310, 334, 180]),
      bar(NAVY, [41, 456], 140, 2),
      ...rings([TEAL, WHITE], [338, 446], [40, 35, 27, 25]),
    ],
  },
  permit: {
    factsAt: 410,
    marks: () => [
      ground('#E3EEDC'),
      disc(GREEN, [210, 160], 104),
      words(WHITE, [165, 210], 140, 'P'),
      words(GREEN, [90, 336], 34, 'Parking permit'),
    ],
  },
} satisfies Record<string, Design>;

export type SampleKind = keyof typeof DESIGNS;

function fact([x, y]: [number, number], label: string, value: string, ink?: string): string[] {
  return [
    words(ink ?? GREY, [x, y], 11, label, 'Plain'),
    words(ink ?? INK, [x, y + 22], 16, value),
  ];
}

/** A one-page PDF, all in ASCII. It is drawn on the spot so that its date agrees with its record. */
export function samplePage(kind: SampleKind, number: string, expiry: CalendarDate): string {
  const { marks, factsAt, ink }: Design = DESIGNS[kind];
  return pdfOf(PAPER, [
    ...marks(),
    ...fact([40, factsAt], 'NUMBER', number, ink),
    ...fact([230, factsAt], 'EXPIRES', dayjs(expiry).format('D MMMM YYYY'), ink),
    words(ink ?? GREY, [40, 504], 11, 'SAMPLE. NOT A REAL DOCUMENT.'),
  ]);
}
