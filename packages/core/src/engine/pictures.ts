import type { PictureFormat } from '../convert/formats.ts';
import type { Size } from '../geometry.ts';
import type { EngineModule } from '../ports/engine.ts';

export interface PictureFile {
  path: string;
  format: PictureFormat;
}

export interface PicturesCalls {
  /** A page for each picture: the paper, turned to suit it, holding one image object fitted to the edges. */
  toPdf(input: { pictures: PictureFile[]; paper: Size; outputPath: string }): { pageCount: number };
}

export const picturesModule: EngineModule<PicturesCalls> = { name: 'pictures', place: 'worker' };
