import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

const TEAL = '#0f5c63';
const AMBER = '#f6b93b';

function drawImage(
  width: number,
  height: number,
  draw: (context: SKRSContext2D) => void,
): string {
  const canvas = createCanvas(width, height);
  draw(canvas.getContext('2d'));
  return canvas.toDataURL('image/png');
}

function drawCircle(
  context: SKRSContext2D,
  x: number,
  y: number,
  radius: number,
): void {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Draws mountains and a sun in the square of side `size` whose top left corner is (`x`, `y`). */
function drawMountains(
  context: SKRSContext2D,
  x: number,
  y: number,
  size: number,
): void {
  const outline: [number, number][] = [
    [0.17, 0.68],
    [0.4, 0.33],
    [0.53, 0.53],
    [0.62, 0.42],
    [0.83, 0.68],
  ];
  context.fillStyle = '#ffffff';
  context.beginPath();
  for (const [pointX, pointY] of outline) {
    context.lineTo(x + pointX * size, y + pointY * size);
  }
  context.fill();
  context.fillStyle = AMBER;
  drawCircle(context, x + 0.7 * size, y + 0.28 * size, 0.07 * size);
}

/** Returns the data URI of a round logo with transparent corners. */
export function drawRoundLogo(): string {
  return drawImage(256, 256, context => {
    context.fillStyle = TEAL;
    drawCircle(context, 128, 128, 128);
    drawMountains(context, 0, 0, 256);
  });
}

/** Returns the data URI of an opaque image that repeats the logo's mark along its longer side. */
export function drawPattern(width: number, height: number): string {
  return drawImage(width, height, context => {
    const size = Math.min(width, height);
    context.fillStyle = TEAL;
    context.fillRect(0, 0, width, height);
    for (let x = 0; x < width; x += size) {
      for (let y = 0; y < height; y += size) {
        drawMountains(context, x, y, size);
      }
    }
  });
}
