import { inflateSync } from 'node:zlib';

const WOFF_HEADER_SIZE = 44;
const WOFF_ENTRY_SIZE = 20;
const SFNT_HEADER_SIZE = 12;
const SFNT_ENTRY_SIZE = 16;

function readTable(woff, index) {
  const entry = woff.subarray(WOFF_HEADER_SIZE + index * WOFF_ENTRY_SIZE);
  const offset = entry.readUInt32BE(4);
  const storedData = woff.subarray(offset, offset + entry.readUInt32BE(8));
  const isCompressed = storedData.length < entry.readUInt32BE(12);
  return {
    tag: entry.readUInt32BE(0),
    checksum: entry.readUInt32BE(16),
    data: isCompressed ? inflateSync(storedData) : storedData,
  };
}

/** Fontsource ships WOFF and HarfBuzz reads only sfnt. See https://www.w3.org/TR/WOFF/. */
export function convertWoffToSfnt(woff) {
  const tableCount = woff.readUInt16BE(12);
  const sfnt = Buffer.alloc(woff.readUInt32BE(16));
  sfnt.writeUInt32BE(woff.readUInt32BE(4), 0);
  sfnt.writeUInt16BE(tableCount, 4);
  let dataOffset = SFNT_HEADER_SIZE + tableCount * SFNT_ENTRY_SIZE;
  for (let index = 0; index < tableCount; index += 1) {
    const { tag, checksum, data } = readTable(woff, index);
    [tag, checksum, dataOffset, data.length].forEach((value, fieldIndex) =>
      sfnt.writeUInt32BE(value, SFNT_HEADER_SIZE + index * SFNT_ENTRY_SIZE + fieldIndex * 4),
    );
    data.copy(sfnt, dataOffset);
    dataOffset += Math.ceil(data.length / 4) * 4;
  }
  return sfnt;
}
