import { type Canvas, createCanvas } from '@napi-rs/canvas';
import type { Bytes } from '@/model/bytes';
import type { Random } from '../random';

/** The paper as a careless snapshot shows it: on a table, tilted or turned, soft, and half in shadow. */
export async function photograph(paper: Canvas, random: Random): Promise<Bytes> {
  const degrees =
    random.pick([0, 0, 0, 0, 0, 90, 180, 270]) + (random.next() - 0.5) * random.pick([2, 8, 24]);
  const angle = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const room = 1.04 + random.next() * 0.25;
  const width = Math.round((paper.width * cos + paper.height * sin) * room);
  const height = Math.round((paper.width * sin + paper.height * cos) * room);
  const photo = createCanvas(width, height);
  const context = photo.getContext('2d');

  context.fillStyle = `hsl(${random.between(15, 50)}, 25%, ${random.between(15, 80)}%)`;
  context.fillRect(0, 0, width, height);
  context.save();
  context.translate(width / 2, height / 2);
  context.rotate(angle);
  context.transform(1, 0, (random.next() - 0.5) * 0.08, 1, 0, 0);
  context.filter = `blur(${random.next() * 1.3}px)`;
  context.drawImage(paper, -paper.width / 2, -paper.height / 2);
  context.restore();

  const shadow = context.createLinearGradient(
    0,
    random.next() * height,
    width,
    random.next() * height,
  );
  const edge = random.next() * 0.8;
  shadow.addColorStop(edge, 'transparent');
  shadow.addColorStop(edge + 0.1, `rgba(20, 15, 5, ${random.next() * 0.55})`);
  context.fillStyle = shadow;
  context.fillRect(0, 0, width, height);
  return new Uint8Array(await photo.encode('jpeg', random.between(55, 90)));
}
