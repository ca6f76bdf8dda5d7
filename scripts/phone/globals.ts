import { readFileSync } from 'node:fs';
import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { repository } from './paths.ts';

const GLOBALS = [
  'WebAssembly',
  'Buffer',
  'document',
  'localStorage',
  'crypto',
  'Worker',
  'OffscreenCanvas',
  'CompressionStream',
];
const INTL = ['ListFormat', 'RelativeTimeFormat', 'Locale', 'Segmenter'];

/** Refuses globals that Hermes lacks in any of our files that the bundle's source map names. */
export async function checkGlobals(sourceMap: string): Promise<void> {
  const { sections } = JSON.parse(readFileSync(sourceMap, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  const sources = sections.flatMap(({ map }) => map.sources);
  const ours = sources.filter((path) => /\.tsx?$/.test(path) && !path.includes('node_modules'));
  if (ours.length === 0) throw new Error('The source map names none of our files');
  const eslint = new ESLint({
    cwd: repository,
    overrideConfigFile: true,
    overrideConfig: {
      files: ['**/*.{ts,tsx}'],
      languageOptions: { parser: typescript.parser },
      rules: {
        'no-restricted-globals': ['error', ...GLOBALS],
        'no-restricted-properties': ['error', ...INTL.map((property) => ({ object: 'Intl', property }))],
      },
    },
  });
  const faults = ESLint.getErrorResults(await eslint.lintFiles(ours));
  if (faults.length > 0) throw new Error(await (await eslint.loadFormatter()).format(faults));
}
