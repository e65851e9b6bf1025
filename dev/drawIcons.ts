// Draws every icon in assets/. Run with `npx tsx dev/drawIcons.ts`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

const ACCENT = '#2450C8';
const AMBER = '#F7C46C';
const FOLD = '#B9CBFA';

const CORNERS = { square: 0, rounded: 0.22, round: 0.5 };

interface IconFile {
  pixels: number;
  /** How much of the picture the mark's square takes up. */
  share: number;
  /** Systems that cut their own shape want a full square. */
  ground?: keyof typeof CORNERS;
  /** Android reads only the shape of these, and colours it itself. */
  silhouette?: boolean;
}

const FILES: Record<string, IconFile> = {
  icon: { pixels: 1024, share: 0.68, ground: 'square' },
  // Android may cut away all but a circle of 61% of the width.
  'adaptive-icon': { pixels: 1024, share: 0.46 },
  'adaptive-icon-monochrome': { pixels: 1024, share: 0.46, silhouette: true },
  // Round, since Android shows it through a round mask.
  'splash-icon': { pixels: 1024, share: 0.58, ground: 'round' },
  'notification-icon': { pixels: 96, share: 0.92, silhouette: true },
  favicon: { pixels: 96, share: 0.78, ground: 'rounded' },
  'web/icon-192': { pixels: 192, share: 0.68, ground: 'rounded' },
  'web/icon-512': { pixels: 512, share: 0.68, ground: 'rounded' },
  'web/icon-maskable-512': { pixels: 512, share: 0.58, ground: 'square' },
  'web/apple-touch-icon': { pixels: 180, share: 0.68, ground: 'square' },
};

/** A sheet with a keyhole and a clock, in a square of 100. */
function drawMark(pen: SKRSContext2D, silhouette = false): void {
  const disc = (x: number, y: number, radius: number): void => {
    pen.beginPath();
    pen.arc(x, y, radius, 0, 2 * Math.PI);
    pen.fill();
  };
  const paintWith = (color: string): void => {
    pen.globalCompositeOperation = 'source-over';
    pen.fillStyle = silhouette ? 'white' : color;
  };
  const cutOut = (): void => {
    pen.globalCompositeOperation = 'destination-out';
  };

  paintWith('white');
  pen.fill(
    new Path2D('M21 3h35l25 25v55a10 10 0 0 1-10 10H21a10 10 0 0 1-10-10V13A10 10 0 0 1 21 3z'),
  );
  paintWith(FOLD);
  pen.fill(new Path2D('M56 3l25 25H64a8 8 0 0 1-8-8z'));
  cutOut();
  disc(41, 41, 10);
  pen.fill(new Path2D('M37 46h8l4 21H33z'));
  disc(76, 78, 24);
  paintWith(AMBER);
  disc(76, 78, 19);
  cutOut();
  pen.lineWidth = 4.5;
  pen.lineCap = 'round';
  pen.lineJoin = 'round';
  pen.stroke(new Path2D('M76 67.5V78l7.5 5'));
}

for (const [name, { pixels, share, ground, silhouette }] of Object.entries(FILES)) {
  const canvas = createCanvas(pixels, pixels);
  const pen = canvas.getContext('2d');
  const margin = (pixels * (1 - share)) / 2;
  const scale = (pixels * share) / 100;
  pen.setTransform(scale, 0, 0, scale, margin, margin);
  drawMark(pen, silhouette);

  if (ground) {
    pen.resetTransform();
    pen.globalCompositeOperation = 'destination-over';
    pen.fillStyle = ACCENT;
    pen.beginPath();
    pen.roundRect(0, 0, pixels, pixels, pixels * CORNERS[ground]);
    pen.fill();
  }

  const path = join(__dirname, '..', 'assets', `${name}.png`);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, canvas.toBuffer('image/png'));
}
