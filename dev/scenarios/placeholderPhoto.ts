import { createRandom } from '@/dev/scenarios/random';

const WIDTH = 600;
const HEIGHT = 800;

/** Draws a stylised face with `blemishCount` spots as a JPEG. It needs a browser's canvas. */
export async function drawPlaceholderPhoto(blemishCount: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  const fillEllipse = (
    color: string,
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
  ): void => {
    context.fillStyle = color;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
  };

  context.fillStyle = '#D9E4EC';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  fillEllipse('#5B3A29', 300, 330, 215, 265);
  fillEllipse('#E3B293', 300, 620, 85, 150);
  fillEllipse('#FFFFFF', 300, 860, 290, 170);
  fillEllipse('#F2C9AC', 300, 380, 170, 225);
  fillEllipse('#C9706F', 300, 515, 52, 17);
  context.lineWidth = 7;
  context.lineCap = 'round';
  context.strokeStyle = '#5B3A29';
  context.stroke(
    new Path2D('M195 305q35-22 75-4M330 301q40-18 75 4M200 355q32 24 66 0M334 355q34 24 66 0'),
  );
  context.strokeStyle = '#D59F7F';
  context.stroke(new Path2D('M278 452q22 16 44 0'));

  const random = createRandom(11);
  for (let index = 0; index < blemishCount; index += 1) {
    const cheekX = index % 2 === 0 ? 170 : 350;
    const radius = 4 + random.nextInteger(6);
    fillEllipse(
      '#D9636388',
      cheekX + random.nextInteger(80),
      395 + random.nextInteger(90),
      radius,
      radius,
    );
  }

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}
