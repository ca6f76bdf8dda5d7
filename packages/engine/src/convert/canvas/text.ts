import * as fontkit from '@cantoo/fontkit';
import type { PDFDocument } from '@cantoo/pdf-lib';
import type { EngineContext } from '../../context.ts';
import { parseFont } from './fonts.ts';
import { numbers } from './path.ts';
import type { Resources } from './resources.ts';
import { createSystemGlyphs, GLYPH_EM, RIGHT_TO_LEFT } from './system-glyphs.ts';

/** The characters that are drawn one by one; all other scripts are shaped a word at a time. */
const UNSHAPED = /([\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]\p{M}*|\s)/u;

/** The pieces of a run from left to right. The system orders a run of mixed directions itself. */
function piecesOf(text: string): string[] {
  const pieces = text.split(UNSHAPED).filter(Boolean);
  if (!RIGHT_TO_LEFT.test(text)) return pieces;
  return pieces.every((piece) => piece === ' ' || RIGHT_TO_LEFT.test(piece)) ? pieces.reverse() : [text];
}

export function createTextWriter(
  pdf: PDFDocument,
  resources: Resources,
  engine: Pick<EngineContext, 'asset'>,
) {
  pdf.registerFontkit(fontkit as Parameters<PDFDocument['registerFontkit']>[0]);
  const system = createSystemGlyphs(pdf, resources);
  const faces = new Map<string, Awaited<ReturnType<typeof embed>>>();
  const families = new Set<string>();

  async function embed(asset: string) {
    const font = await pdf.embedFont(await engine.asset(asset), { subset: true });
    const known = new Set(font.getCharacterSet());
    const name = resources.name('Font', font.ref);
    // These scripts need no shaping, and encoding each letter once is far quicker than laying out every word.
    const letters = new Map<string, { code: string; width: number } | null>();
    function encode(letter: string) {
      if (!known.has(letter.codePointAt(0)!) || RIGHT_TO_LEFT.test(letter) || /\p{M}/u.test(letter))
        return null;
      return { code: font.encodeText(letter).asString(), width: font.widthOfTextAtSize(letter, 1) };
    }
    return (word: string) => {
      let code = '';
      let width = 0;
      for (const letter of word) {
        if (!letters.has(letter)) letters.set(letter, encode(letter));
        const glyph = letters.get(letter);
        if (!glyph) return null;
        code += glyph.code;
        width += glyph.width;
      }
      return { font: name, code: `<${code}>`, width };
    };
  }

  return {
    /** Every family that text was set in. */
    families,
    finish: system.finish,
    /** Operators that set `text` at the origin, exactly `width` wide. */
    async show(text: string, cssFont: string, width: number, spacing: number): Promise<string> {
      const { family, asset, size, at } = parseFont(cssFont);
      if (!faces.has(asset)) faces.set(asset, await embed(asset));
      if (/[\p{L}\p{N}]/u.test(text)) families.add(family);
      let natural = 0;
      let shown = '';
      let current = '';
      for (const piece of piecesOf(text.replace(/\s/g, ' ').normalize())) {
        const bundled = faces.get(asset)!(piece);
        const glyphs = bundled ?? (await system.glyph(piece, at(GLYPH_EM)));
        natural += glyphs.width * size + spacing * (bundled ? piece.length : 1);
        if (glyphs.font !== current) shown += `${(current = glyphs.font)} ${numbers(size)} Tf `;
        shown += `${glyphs.code} Tj `;
      }
      return `BT ${numbers(natural > 0 ? (100 * width) / natural : 100)} Tz ${numbers(spacing)} Tc ${shown}ET`;
    },
  };
}
export type TextWriter = ReturnType<typeof createTextWriter>;
