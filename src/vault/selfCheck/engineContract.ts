import type { Bytes } from '@/model/bytes';
import type { VaultError } from '@/model/errors';
import type { VaultDevice } from '@/model/ports/device';
import type { PageSource } from '@/model/ports/engine';

import { expectSame, type Contract } from './contract';

type Ports = Pick<VaultDevice, 'engine' | 'encoding' | 'crypto'>;

const LINE = 'Valid until 14 May 2031';
const DRAWING = `BT /F 28 Tf 40 90 Td (${LINE}) Tj ET`;
const PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 400 200]/Contents 4 0 R
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length ${DRAWING.length}>> stream
${DRAWING}
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

function source({ crypto }: Ports, mime: PageSource['mime'], bytes: Bytes): PageSource {
  return { key: crypto.randomId(), mime, rotation: 0, read: async () => bytes.slice() };
}

function pdf(ports: Ports, contents = PDF): PageSource {
  return source(ports, 'application/pdf', ports.encoding.encodeUtf8(contents));
}

async function expectLine({ engine }: Ports, page: PageSource, pass: number): Promise<void> {
  const text = await engine.readText(page, 0, pass);
  expectSame(text?.words.map((word) => word.text).join(' '), LINE);
}

export const engineContract: Contract<Ports> = {
  "a PDF's text is read": (ports) => expectLine(ports, pdf(ports), 0),
  async 'its expiry date is found'(ports) {
    const { readDocument } = await import('@/reading');
    const { expiry } = await readDocument(ports.engine, [pdf(ports)], { today: '2030-01-01' });
    expectSame(expiry?.date, '2031-05-14');
  },
  async 'a PDF is drawn, and OCR reads the picture'(ports) {
    const picture = await ports.engine.render(pdf(ports), { sheet: 0, longSide: 800 });
    expectSame([picture.width, picture.height], [800, 400]);
    await expectLine(ports, source(ports, 'image/jpeg', picture.bytes), 1);
  },
  async 'a photo gets a thumbnail of its own shape'(ports) {
    const { bytes } = await ports.engine.render(pdf(ports), { sheet: 0, longSide: 800 });
    const { width, height } = await ports.engine.thumbnail(source(ports, 'image/jpeg', bytes));
    expectSame(width / height, 2);
  },
  async 'a damaged PDF is refused'(ports) {
    const opening = ports.engine.sheetSizes(pdf(ports, PDF.slice(0, 20)));
    expectSame(await opening.catch((error: VaultError) => error.code), 'page-undrawable');
  },
};
