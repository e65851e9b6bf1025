import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

// A machine may have no fonts of its own.
const FONT_FILES = {
  Sans: 'pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf',
  Bold: 'pdfjs-dist/standard_fonts/LiberationSans-Bold.ttf',
  Slanted: 'pdfjs-dist/standard_fonts/LiberationSans-Italic.ttf',
  Modern: '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
};
for (const [name, file] of Object.entries(FONT_FILES)) {
  GlobalFonts.registerFromPath(`node_modules/${file}`, `Generated${name}`);
}

export type Face = keyof typeof FONT_FILES;

interface Style {
  size?: number;
  face?: Face;
  colour?: string;
  align?: 'left' | 'center' | 'right';
}

/** Draws in points. The same strokes make a PDF's text and a photo's pixels. */
export interface Pen {
  write(text: string, x: number, y: number, style?: Style): void;
  /** Gives the height at which the next paragraph can start. */
  paragraph(text: string, x: number, y: number, width: number, style?: Style): number;
  fill(x: number, y: number, width: number, height: number, colour: string): void;
  /** The fine waves behind an official card's print. */
  waves(width: number, height: number, hue: number): void;
}

export function penOn(context: SKRSContext2D, usualFace: Face): Pen {
  function apply({
    size = 10.5,
    face = usualFace,
    colour = '#16181d',
    align = 'left',
  }: Style): number {
    context.font = `${size}px Generated${face}`;
    context.fillStyle = colour;
    context.textAlign = align;
    return size;
  }

  return {
    write(text, x, y, style = {}) {
      apply(style);
      context.fillText(text, x, y);
    },

    paragraph(text, x, y, width, style = {}) {
      const step = apply(style) * 1.45;
      const lines: string[] = [];
      for (const word of text.split(' ')) {
        const longer = `${lines.at(-1)} ${word}`;
        if (lines.length > 0 && context.measureText(longer).width <= width)
          lines[lines.length - 1] = longer;
        else lines.push(word);
      }
      lines.forEach((line, row) => context.fillText(line, x, y + row * step));
      return y + (lines.length + 0.7) * step;
    },

    fill(x, y, width, height, colour) {
      context.fillStyle = colour;
      context.fillRect(x, y, width, height);
    },

    waves(width, height, hue) {
      this.fill(0, 0, width, height, `hsl(${hue}, 45%, 90%)`);
      context.strokeStyle = `hsl(${hue + 30}, 50%, 76%)`;
      context.lineWidth = 0.3;
      for (let y = -10; y < height + 10; y += 4) {
        context.beginPath();
        for (let x = 0; x <= width; x += 3) context.lineTo(x, y + 7 * Math.sin(x / 14 + y / 9));
        context.stroke();
      }
    },
  };
}
