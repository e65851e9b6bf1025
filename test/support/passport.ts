import { createCanvas } from '@napi-rs/canvas';
import { drawPaper } from './files';

export const PASSPORT = { number: 'K40718263', expiry: '15 April 2035' };

function checked(text: string) {
  const weighed = [...text].map((sign, at) => (parseInt(sign, 36) || 0) * [7, 3, 1][at % 3]!);
  return text + (weighed.reduce((sum, value) => sum + value) % 10);
}

/** A specimen's data page with its machine-readable zone, lying a little askew on a table. */
export async function makePassportPhoto({ blur = 0 } = {}) {
  const page = drawPaper({
    width: 1250,
    height: 880,
    lines: [
      'PASSPORT',
      'Surname: SPECIMEN',
      `Passport No. ${PASSPORT.number}`,
      'Date of birth: 12 AUG 1984',
      'Date of issue: 16 APR 2025',
      'Date of expiry: 15 APR 2035',
    ],
  });
  const [number, birth, expiry, spare] = [PASSPORT.number, '840812', '350415', '<'.repeat(14)].map(
    checked,
  );
  const overall = checked(`${number}${birth}${expiry}${spare}`).slice(-1);
  const zone = [
    'P<UTOSPECIMEN<<SAMPLE'.padEnd(44, '<'),
    `${number}UTO${birth}F${expiry}${spare}${overall}`,
  ];
  const ink = page.getContext('2d');
  ink.font = '33px Fixture';
  ink.textAlign = 'center';
  zone.forEach((line, row) => {
    [...line].forEach((sign, column) => ink.fillText(sign, 55 + column * 26.5, 740 + row * 64));
  });

  const photo = createCanvas(1600, 1200);
  const table = photo.getContext('2d');
  table.fillStyle = '#6b5744';
  table.fillRect(0, 0, photo.width, photo.height);
  table.filter = `blur(${blur}px)`;
  table.rotate(0.03);
  table.drawImage(page, 190, 130);
  return new Uint8Array(await photo.encode('jpeg', 85));
}
