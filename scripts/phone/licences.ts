// Lists the open-source packages that the phone app depends on, for the licences screen.
import { existsSync, mkdirSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { inMobile } from './paths.ts';

interface Manifest {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

/** React Native's own dependencies are nearly all build tools, which do not ship. */
const SHIPPED_WITH_REACT_NATIVE = [
  '@react-native/virtualized-lists',
  'invariant',
  'memoize-one',
  'nullthrows',
  'promise',
  'regenerator-runtime',
  'scheduler',
  'whatwg-fetch',
];

function locate(name: string, from: string): string {
  const folder = join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  if (from === dirname(from)) throw new Error(`${name} is not installed.`);
  return locate(name, dirname(from));
}

const licences = [];
const folders = new Set([inMobile()]);
for (const folder of folders) {
  const manifest = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest;
  const names = Object.keys(manifest.dependencies ?? {})
    .filter((name) => !name.startsWith('@types/'))
    .filter((name) => manifest.name !== 'react-native' || SHIPPED_WITH_REACT_NATIVE.includes(name));
  for (const name of names) folders.add(locate(name, realpathSync(folder)));
  if (manifest.name.startsWith('@wireless-printing/')) continue;
  const text = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[sc]e|copying|notice)/i.test(entry.name))
    .map((entry) => readFileSync(join(folder, entry.name), 'utf8').trim())
    .join('\n\n');
  licences.push({ name: manifest.name, version: manifest.version, licence: manifest.license ?? '', text });
}

const copyleft = licences.filter(({ licence }) => /\bA?GPL/.test(licence) && !licence.includes(' OR '));
if (copyleft.length > 0)
  throw new Error(`The app may not ship ${copyleft.map(({ name }) => name).join(', ')}.`);

const output = inMobile('src/features/licences/licences.json');
mkdirSync(dirname(output), { recursive: true });
licences.sort((a, b) => a.name.localeCompare(b.name, 'en'));
writeFileSync(output, `${JSON.stringify(licences, null, 2)}\n`);
console.log(`Listed ${licences.length} packages.`);
