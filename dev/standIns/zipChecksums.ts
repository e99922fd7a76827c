// fflate neither verifies nor exposes CRC-32 values; both device libraries verify them.

const CRC_POLYNOMIAL = 0xedb88320;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_BYTES = 46;

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bit = 0; bit < 8; bit += 1) {
    remainder = remainder & 1 ? (remainder >>> 1) ^ CRC_POLYNOMIAL : remainder >>> 1;
  }
  return remainder;
});

export function computeChecksum(bytes: Uint8Array): number {
  let remainder = -1;
  for (let index = 0; index < bytes.length; index += 1) {
    remainder = CRC_TABLE[(remainder ^ bytes[index]!) & 0xff]! ^ (remainder >>> 8);
  }
  return ~remainder >>> 0;
}

/** The CRC-32 values of the central directory, in the order of its entries. */
export function readDeclaredChecksums(archive: Uint8Array): number[] {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  let endOffset = archive.length - END_RECORD_BYTES;
  while (view.getUint32(endOffset, true) !== END_RECORD_SIGNATURE) endOffset -= 1;

  const checksums: number[] = [];
  let offset = view.getUint32(endOffset + 16, true);
  while (view.getUint32(offset, true) === CENTRAL_HEADER_SIGNATURE) {
    checksums.push(view.getUint32(offset + 16, true));
    const nameBytes = view.getUint16(offset + 28, true);
    const extraBytes = view.getUint16(offset + 30, true);
    const commentBytes = view.getUint16(offset + 32, true);
    offset += CENTRAL_HEADER_BYTES + nameBytes + extraBytes + commentBytes;
  }
  return checksums;
}
