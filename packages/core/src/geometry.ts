export interface Size {
  width: number;
  height: number;
}

export interface Margins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const POINTS_PER_INCH = 72;
export const mmToPoints = (millimetres: number): number => (millimetres * POINTS_PER_INCH) / 25.4;
export const pointsToMm = (points: number): number => (points * 25.4) / POINTS_PER_INCH;

export const evenMargins = (all: number): Margins => ({ top: all, right: all, bottom: all, left: all });

export const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** The factor that makes `content` just fit inside `space`. */
export const fitScale = (content: Size, space: Size): number =>
  Math.min(space.width / content.width, space.height / content.height);

/** Measured from the top left. */
export interface Rect extends Size {
  x: number;
  y: number;
}

export const turned = ({ width, height }: Size): Size => ({ width: height, height: width });

/** Equal to within a millimetre. */
export const sameSize = (a: Size, b: Size): boolean =>
  Math.abs(a.width - b.width) < 3 && Math.abs(a.height - b.height) < 3;
