import type { WorkOptions } from '../async.ts';
import { editModule, type Place } from '../engine/edit.ts';
import { letteringModule } from '../engine/lettering.ts';
import type { PdfSource } from '../engine/pdf.ts';
import type { Edits } from '../model/annotation.ts';
import type { Engine } from '../ports/engine.ts';
import type { Files } from '../ports/files.ts';
import { withTemporaryFolder } from '../storage/paths.ts';
import { BLACK, isPlainText, linesOf } from './text.ts';

const CHUNK_BYTES = 3 * 256 * 1024;

function linesToShape({ marks, values }: Edits, places: Place[]) {
  const filled = places.flatMap(({ kind, field }) =>
    field && Object.hasOwn(values, field.name) && kind !== 'tick' && kind !== 'radio'
      ? values[field.name]!.map(
          (value) => field.options.find((option) => option.value === value)?.label ?? value,
        )
      : [],
  );
  const texts = [
    ...marks.flatMap((mark) => (mark.kind === 'text' ? [mark.payload] : [])),
    ...filled.map((text) => ({ text, colour: BLACK })),
  ];
  return texts.flatMap(({ text, colour }) =>
    linesOf(text)
      .filter((line) => !isPlainText(line))
      .map((line) => ({ text: line, colour })),
  );
}

export interface EditRequest {
  source: PdfSource;
  edits: Edits;
  /** From the source's survey. */
  places: Place[];
  outputPath: string;
}

/** Writes an edited copy. Redaction comes last, so that it also removes new marks and values under its boxes. */
export function editPdf(
  { engine, files }: { engine: Engine; files: Files },
  { source, edits, places, outputPath }: EditRequest,
  options?: WorkOptions,
): Promise<void> {
  return withTemporaryFolder(files, async (folder) => {
    const boxes = edits.marks.filter(({ kind }) => kind === 'redaction');
    const marks = edits.marks.filter(({ kind }) => kind !== 'redaction');
    const lines = linesToShape(edits, places);
    const lettering = lines.length > 0 ? { path: `${folder}/lettering.pdf`, lines } : undefined;
    if (lettering)
      await engine.call(letteringModule, 'shape', { lines, outputPath: lettering.path }, options);

    let path = `${folder}/marked.pdf`;
    const { appendix } = await engine.call(
      editModule,
      'apply',
      { source, edits: { ...edits, marks }, lettering, outputPath: path },
      options,
    );
    if (appendix) {
      // The system copies the bulk, so it never crosses the bridge.
      const whole = `${folder}/whole.pdf`;
      await files.copy(source.path, whole);
      for (
        let offset = 0, chunk;
        (chunk = await files.readBase64(path, offset, CHUNK_BYTES));
        offset += CHUNK_BYTES
      )
        await files.appendBase64(whole, chunk);
      path = whole;
    }
    if (boxes.length > 0)
      await engine.call(editModule, 'redact', { source: { ...source, path }, boxes, outputPath }, options);
    else await files.move(path, outputPath);
  });
}
