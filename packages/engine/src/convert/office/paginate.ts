/** Rows or columns, counted from 1, both ends included. */
export interface Span {
  first: number;
  last: number;
}

export function lengthOf({ first, last }: Span, sizeOf: (index: number) => number): number {
  let length = 0;
  for (let index = first; index <= last; index++) length += sizeOf(index);
  return length;
}

/** Cuts after each of `breaks`, and wherever the next one would not fit the room of a page that starts at `first`. */
export function paginate(
  span: Span,
  sizeOf: (index: number) => number,
  room: (first: number) => number,
  breaks: Set<number>,
): Span[] {
  const pages: Span[] = [];
  let { first } = span;
  let used = 0;
  for (let index = first; index <= span.last; index++) {
    used += sizeOf(index);
    if (index < span.last && !breaks.has(index) && used + sizeOf(index + 1) <= room(first) + 0.01) continue;
    if (used > 0) pages.push({ first, last: index });
    first = index + 1;
    used = 0;
  }
  return pages;
}
