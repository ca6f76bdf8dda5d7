import { CFB } from '@e965/xlsx';
import { ecb } from '@noble/ciphers/aes.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { AppError } from '@wireless-printing/core/errors';
import type { Bytes } from '../../context.ts';

const SPINS = 50_000;
const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const littleEndian = (value: number) => new Uint8Array(Uint32Array.of(value).buffer);

/** [MS-OFFCRYPTO] 2.3.4.7. */
function deriveKey(password: string, salt: Uint8Array, length: number): Uint8Array {
  const units = Uint16Array.from(password.split(''), (unit) => unit.charCodeAt(0));
  let hash = sha1(concatBytes(salt, new Uint8Array(units.buffer)));
  for (let spin = 0; spin < SPINS; spin++) hash = sha1(concatBytes(littleEndian(spin), hash));
  hash = sha1(concatBytes(hash, littleEndian(0)));
  const padded = (pad: number) => sha1(new Uint8Array(64).map((_, at) => pad ^ (hash[at] ?? 0)));
  return concatBytes(padded(0x36), padded(0x5c)).subarray(0, length);
}

/** Opens a package locked by the Standard scheme, in memory. Any other file is given back as it is. */
export function unlockStandard(file: Bytes, password: string | undefined): Bytes {
  if (file[0] !== 0xd0) return file;
  const container: unknown = CFB.read(file, { type: 'array' });
  const stream = (name: string) =>
    Uint8Array.from((CFB.find(container, name) as { content: ArrayLike<number> } | null)?.content ?? []);
  const info = stream('EncryptionInfo');
  if (info[2] !== 2) return file;
  if (password === undefined) throw new AppError('common.passwordNeeded');
  const verifier = info.subarray(12 + viewOf(info).getUint32(8, true));
  const key = deriveKey(password, verifier.subarray(4, 20), viewOf(info).getUint32(28, true) / 8);
  const decrypt = (bytes: Uint8Array) =>
    ecb(key, { disablePadding: true }).decrypt(bytes.slice(0, bytes.length - (bytes.length % 16)));
  const expected = decrypt(verifier.subarray(40, 72));
  if (!sha1(decrypt(verifier.subarray(20, 36))).every((byte, at) => byte === expected[at]))
    throw new AppError('common.passwordWrong');
  const locked = stream('EncryptedPackage');
  return new Uint8Array(decrypt(locked.subarray(8)).subarray(0, viewOf(locked).getUint32(0, true)));
}
