// Draws the app's icons: three rows of a timeline, two of them crossing. Run with `node assets/draw-icons.mjs`.
import { join } from 'node:path';
import sharp from 'sharp';

const bar = (x, y, width, opacity) =>
  `<rect x="${x}" y="${y}" width="${width}" height="136" rx="48" fill="#fff" opacity="${opacity}"/>`;

const mark = [
  ...[260, 444, 628].map((y) => bar(172, y, 680, 0.2)),
  bar(172, 260, 400, 1),
  bar(412, 444, 440, 1),
  bar(252, 628, 220, 0.55),
  '<circle cx="500" cy="420" r="92" fill="#E2A72E" stroke="#2C5B8E" stroke-width="24"/>',
].join('');

const draw = (name, viewBox, shapes) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${viewBox}">${shapes}</svg>`,
    ),
  )
    .png({ palette: true })
    .toFile(join(import.meta.dirname, name));

await draw('icon.png', '0 0 1024 1024', `<rect width="1024" height="1024" fill="#2C5B8E"/>${mark}`);
// Android masks the outer third of an adaptive icon.
await draw('mark.png', '-256 -256 1536 1536', mark);
