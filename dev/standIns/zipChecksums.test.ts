import { zipSync } from 'fflate';

import { computeChecksum, readDeclaredChecksums } from '@/dev/standIns/zipChecksums';

const CHECK_INPUT = Uint8Array.from(Buffer.from('123456789'));
/** The check value of the CRC-32 standard. */
const CHECK_VALUE = 0xcbf43926;

test('computes the standard CRC-32', () => {
  expect(computeChecksum(CHECK_INPUT)).toBe(CHECK_VALUE);
});

test('reads the declared checksums in the order of the entries', () => {
  const archive = zipSync({ first: CHECK_INPUT, second: new Uint8Array() });

  expect(readDeclaredChecksums(archive)).toEqual([CHECK_VALUE, 0]);
});
