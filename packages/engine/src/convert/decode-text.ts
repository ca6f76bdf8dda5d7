import { analyse } from 'chardet';

const SAMPLE_BYTES = 64 * 1024;
/** Guesses that no TextDecoder takes. */
const UNDECODABLE = /UTF-32|ISO-2022-(CN|KR)|IBM42/;

/** Bytes to text, in whichever encoding they were saved, with `\n` for line ends. */
export function decodeText(bytes: Uint8Array): string {
  const guess = analyse(bytes.subarray(0, SAMPLE_BYTES)).find(({ name }) => !UNDECODABLE.test(name))?.name;
  return new TextDecoder(guess === 'ASCII' ? 'utf-8' : guess).decode(bytes).replace(/\r\n?/g, '\n');
}
