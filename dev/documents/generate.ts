import { createCanvas, PDFDocument, type SKRSContext2D } from '@napi-rs/canvas';
import type { Bytes } from '@/model/bytes';
import type { CalendarDate } from '@/model/calendar';
import { seededRandom } from '../random';
import { type Layout, particularsFor } from './particulars';
import { penOn } from './pen';
import { photograph } from './photograph';
import { LOCALES } from './phrasebook';

/** A file and what should be read from it. Without its bytes, this is an entry of a `labels.json`. */
export interface LabelledFile {
  file: string;
  bytes: Bytes;
  expiry: CalendarDate | null;
  alsoAcceptable?: CalendarDate[];
  category: string;
  number: string | null;
}

/** The same layout, seed and form give the same document. */
export async function generateDocument(
  layout: Layout,
  seed: number,
  form: 'pdf' | 'photo',
): Promise<LabelledFile> {
  const random = seededRandom(seed);
  const { name, category, size, isCard = false, locales = LOCALES } = layout;
  // OCR has no Cyrillic.
  const locale = random.pick(locales.filter((tag) => form === 'pdf' || tag !== 'ru-RU'));
  const particulars = particularsFor(random, locale, isCard);
  const file = `${name}-${locale}-${seed}`;

  if (form === 'pdf') {
    const pdf = new PDFDocument();
    const labels = layout.draw(penOn(pdf.beginPage(...size) as SKRSContext2D, 'Sans'), particulars);
    pdf.endPage();
    return { file: `${file}.pdf`, bytes: new Uint8Array(pdf.close()), category, ...labels };
  }

  const scale =
    (isCard ? random.between(600, 1500) : random.between(1200, 2400)) / Math.max(...size);
  const paper = createCanvas(Math.round(size[0] * scale), Math.round(size[1] * scale));
  paper.getContext('2d').scale(scale, scale);
  const pen = penOn(paper.getContext('2d'), random.pick(['Sans', 'Sans', 'Modern', 'Slanted']));
  pen.fill(0, 0, ...size, '#f7f5ef');
  const labels = layout.draw(pen, particulars);
  return { file: `${file}.jpg`, bytes: await photograph(paper, random), category, ...labels };
}

/** That many of each layout. Of those that aren't cards, every second one is a PDF. */
export async function generateDocuments(
  layouts: Layout[],
  each: number,
  firstSeed = 1,
): Promise<LabelledFile[]> {
  const files: LabelledFile[] = [];
  for (const layout of layouts) {
    for (let index = 0; index < each; index++) {
      files.push(
        await generateDocument(
          layout,
          firstSeed + files.length,
          layout.isCard || index % 2 ? 'photo' : 'pdf',
        ),
      );
    }
  }
  return files;
}
