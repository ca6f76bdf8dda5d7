import { strFromU8, unzipSync } from 'fflate';

export const parseXml = (xml: string) => new DOMParser().parseFromString(xml, 'application/xml');

/** A zip's entry as text, empty if there is none. */
export const readPart = (zip: Uint8Array, path: string): string =>
  strFromU8(unzipSync(zip, { filter: ({ name }) => name === path })[path] ?? new Uint8Array());
