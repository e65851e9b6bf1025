import type { Canvas } from '../sheet';
import { contextOf } from './canvas';

const SLANT = -Math.PI / 7;
const LINE_HEIGHT = 1.3;

/** Repeats the lines over the whole canvas, so that no useful part can be cut out without them. */
export function drawWatermark(canvas: Canvas, watermark: string[]): void {
  const lines = watermark.filter((line) => line.trim() !== '');
  if (lines.length === 0) return;

  const { width, height } = canvas;
  const context = contextOf(canvas);
  const widestAt = (fontSize: number): number => {
    context.font = `600 ${fontSize}px sans-serif`;
    return Math.max(...lines.map((line) => context.measureText(line).width));
  };
  // A long line is set smaller, so that it can be read whole at least once.
  const usualSize = Math.sqrt(width * height) / 21;
  const em = usualSize * Math.max(0.2, Math.min(1, (0.9 * width) / widestAt(usualSize)));
  const stepAcross = widestAt(em) + 2 * em;
  const stepDown = (lines.length * LINE_HEIGHT + 2.5) * em;
  const reach = Math.hypot(width, height) / 2;
  const [columns, rows] = [Math.ceil(reach / stepAcross), Math.ceil(reach / stepDown)];

  context.save();
  context.translate(width / 2, height / 2);
  context.rotate(SLANT);
  context.textAlign = 'center';
  context.fillStyle = 'rgba(36, 80, 200, 0.34)';
  // A pale outline keeps the words visible on a dark photo.
  context.strokeStyle = 'rgba(255, 255, 255, 0.3)';
  context.lineWidth = em / 14;
  for (let row = -rows; row <= rows; row++) {
    for (let column = -columns; column <= columns; column++) {
      lines.forEach((line, index) => {
        const x = (column + (row % 2) / 2) * stepAcross;
        const y = row * stepDown + index * LINE_HEIGHT * em;
        context.strokeText(line, x, y);
        context.fillText(line, x, y);
      });
    }
  }
  context.restore();
}
