import { crc32, deflateSync } from 'node:zlib';

const WIDTH = 640;
const HEIGHT = 400;

function buildChunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(data.length);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return chunk;
}

function mixColors(fromColor, toColor, fraction) {
  return fromColor.map((value, index) => value + (toColor[index] - value) * fraction);
}

function getPixel(x, y, { sky, horizon, ground }) {
  const ridgeIndex = [0, 1, 2].findLast(
    index => y > 230 + index * 50 + 26 * Math.sin(x / (70 + index * 25) + index * 2),
  );
  if (ridgeIndex !== undefined) {
    return mixColors(horizon, ground, 0.5 + ridgeIndex * 0.25);
  }
  const isSun = Math.hypot(x - 410, y - 170) < 42;
  return isSun ? mixColors(horizon, [255, 255, 255], 0.7) : mixColors(sky, horizon, y / 260);
}

/** A PNG of hills at dusk. `palette` is `{ sky, horizon, ground }`, each `[red, green, blue]`. */
export function drawLandscape(palette) {
  // Each row starts with its filter type, 0.
  const rows = Array.from({ length: HEIGHT }, (row, y) =>
    Buffer.from([
      0,
      ...Array.from({ length: WIDTH }, (pixel, x) => getPixel(x, y, palette)).flat(),
    ]),
  );
  // Width, height, then 8-bit RGB.
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
  header.writeUInt32BE(WIDTH, 0);
  header.writeUInt32BE(HEIGHT, 4);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    buildChunk('IHDR', header),
    buildChunk('IDAT', deflateSync(Buffer.concat(rows))),
    buildChunk('IEND', Buffer.alloc(0)),
  ]);
}
