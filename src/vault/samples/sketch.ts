import type { Size } from '@/model/geometry';

// A page of flat shapes and ASCII text, as PDF operators. A PDF library would add a megabyte to
// the app for the sake of five samples. Places are in points from the top left corner.

type Place = [x: number, y: number];

function rgb(color: string): string {
  return [1, 3, 5].map((at) => (parseInt(color.slice(at, at + 2), 16) / 255).toFixed(3)).join(' ');
}

export function box(color: string, [x, y]: Place, width: number, height: number): string {
  return `${rgb(color)} rg ${x} ${y} ${width} ${height} re f`;
}

/** A level line with round ends. */
export function bar(color: string, [x, y]: Place, length: number, thickness: number): string {
  return `${rgb(color)} RG 1 J ${thickness} w ${x} ${y} m ${x + length} ${y} l S`;
}

export function disc(color: string, centre: Place, radius: number): string {
  return bar(color, centre, 0.01, 2 * radius);
}

/** Squeezes marks towards the upright line at `x`. */
export function narrowed(x: number, share: number, marks: string[]): string {
  return `q ${share} 0 0 1 ${x * (1 - share)} 0 cm ${marks.join(' ')} Q`;
}

export function words(
  color: string,
  [x, y]: Place,
  size: number,
  text: string,
  font: 'Plain' | 'Bold' = 'Bold',
): string {
  return `${rgb(color)} rg BT /${font} ${size} Tf 1 0 0 -1 ${x} ${y} Tm (${text}) Tj ET`;
}

export function pdfOf({ width, height }: Size, marks: string[]): string {
  const content = [`1 0 0 -1 0 ${height} cm`, ...marks].join('\n');
  const font = (name: string): string => `<</Type/Font/Subtype/Type1/BaseFont/${name}>>`;
  const fonts = `<</Plain${font('Helvetica')}/Bold${font('Helvetica-Bold')}>>`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Contents 4 0 R/Resources<</Font${fonts}>>>>`,
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
  ];

  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>`;
  return `${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF\n`;
}
