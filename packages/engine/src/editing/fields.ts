import {
  PDFArray,
  PDFBool,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFString,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { kindOfLabel } from '@wireless-printing/core/editing/places';
import { isPlainText, LINE_HEIGHT, linesOf } from '@wireless-printing/core/editing/text';
import type { Place, Survey } from '@wireless-printing/core/engine/edit';
import type { Edits } from '@wireless-printing/core/model/annotation';
import { dictsOf, get, itemsOf, name, numberOf, numbersOf, type ObjectFile } from './object-file.ts';
import { inherited, viewOf, type Page } from './pages.ts';
import { numbers, type Typesetter } from './typeset.ts';

const FLAG = {
  readOnly: 1,
  required: 2,
  multiline: 1 << 12,
  radio: 1 << 15,
  button: 1 << 16,
  multiSelect: 1 << 21,
  comb: 1 << 24,
};
export const HIDDEN = 2;
const PADDING = 2;

export const textOf = (object: PDFObject | undefined) =>
  object instanceof PDFString || object instanceof PDFHexString || object instanceof PDFName
    ? object.decodeText()
    : '';

export interface Widget {
  dict: PDFDict;
  /** The field that holds the value. */
  owner: PDFDict;
  place: Place & Required<Pick<Place, 'field'>>;
}

function ancestry(dict: PDFDict) {
  const chain = new Set<PDFDict>();
  for (
    let node: PDFObject | undefined = dict;
    node instanceof PDFDict && !chain.has(node);
    node = get(node, 'Parent')
  )
    chain.add(node);
  return [...chain].filter((node) => node.has(name('T')));
}

const flagsOf = (dict: PDFDict) => numberOf(inherited(dict, 'Ff')) ?? 0;

function onState(widget: PDFDict) {
  const states = get(get(widget, 'AP'), 'N');
  return (
    (states instanceof PDFDict ? states.keys().find((state) => state !== name('Off')) : undefined) ??
    name('Yes')
  );
}

/** The controls that can be filled in. */
export function listWidgets(pages: Page[]): Widget[] {
  return pages.flatMap(({ dict: pageDict }, page) =>
    dictsOf(get(pageDict, 'Annots')).flatMap((dict, index): Widget[] => {
      const [type, flags, names] = [textOf(inherited(dict, 'FT')), flagsOf(dict), ancestry(dict)];
      const [owner] = names;
      const rect = viewOf(pageDict).rectOf(dict);
      const unusable =
        flags & (FLAG.readOnly | FLAG.button) ||
        (numberOf(get(dict, 'F')) ?? 0) & HIDDEN ||
        rect.w < 1 ||
        rect.h < 1;
      const stored = inherited(dict, 'V');
      if (
        get(dict, 'Subtype') !== name('Widget') ||
        !owner ||
        unusable ||
        (type === 'Sig' && stored instanceof PDFDict)
      )
        return [];

      const label = textOf(inherited(dict, 'TU')) || textOf(get(owner, 'T'));
      const kinds: Record<string, Place['kind']> = {
        Tx: kindOfLabel(label),
        Btn: flags & FLAG.radio ? 'radio' : 'tick',
        Ch: 'list',
        Sig: 'signature',
      };
      const kind = kinds[type];
      if (!kind) return [];
      const entries = itemsOf(inherited(dict, 'Opt')).map((entry) =>
        (entry instanceof PDFArray ? itemsOf(entry) : [entry, entry]).map(textOf),
      );
      const field = {
        name: names
          .map((node) => textOf(get(node, 'T')))
          .reverse()
          .join('.'),
        value: [stored, ...itemsOf(stored)]
          .map(textOf)
          .filter((value) => value && !(type === 'Btn' && value === 'Off')),
        options:
          type === 'Btn'
            ? [{ value: textOf(onState(dict)), label }]
            : entries.map(([value = '', shown = value]) => ({ value, label: shown })),
        required: Boolean(flags & FLAG.required),
        multiple: Boolean(flags & (type === 'Ch' ? FLAG.multiSelect : FLAG.multiline)),
        maxLength: numberOf(inherited(dict, 'MaxLen')) || undefined,
      };
      return [{ dict, owner, place: { id: `${page}-${index}`, page, rect, kind, label, field } }];
    }),
  );
}

export function digitalSignatureOf({ catalog }: ObjectFile, appendable: boolean): Survey['digitalSignature'] {
  const fields = new Set(dictsOf(get(get(catalog, 'AcroForm'), 'Fields')));
  for (const field of fields) for (const kid of dictsOf(get(field, 'Kids'))) fields.add(kid);
  if (![...fields].some((field) => get(get(field, 'V'), 'ByteRange'))) return 'none';
  if (!appendable) return 'fragile';
  const rules = dictsOf(get(get(get(catalog, 'Perms'), 'DocMDP'), 'Reference')).find(
    (rule) => get(rule, 'TransformMethod') === name('DocMDP'),
  );
  const allowed = rules ? (numberOf(get(get(rules, 'TransformParams'), 'P')) ?? 2) : 3;
  return allowed === 1 ? 'certified' : allowed === 2 ? 'formsOnly' : 'kept';
}

function frame(widget: PDFDict, w: number, h: number) {
  const paint = (key: string, operators: string[], shape: string) => {
    const colour = numbersOf(get(get(widget, 'MK'), key));
    return operators[colour.length] ? `q ${numbers(...colour)} ${operators[colour.length]} ${shape} Q\n` : '';
  };
  return (
    paint('BG', ['', 'g', '', 'rg', 'k'], `0 0 ${numbers(w, h)} re f`) +
    paint('BC', ['', 'G', '', 'RG', 'K'], `0.5 0.5 ${numbers(w - 1, h - 1)} re S`)
  );
}

/** An appearance for `widget`, which `draw` fills with y running down. */
export function appearance(widget: PDFDict, typesetter: Typesetter, draw: (w: number, h: number) => string) {
  const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = numbersOf(get(widget, 'Rect'));
  const turns = ((numberOf(get(get(widget, 'MK'), 'R')) ?? 0) / 90) & 3;
  const [w, h] = (turns % 2 ? [y1 - y0, x1 - x0] : [x1 - x0, y1 - y0]).map(Math.abs) as [number, number];
  const [cos, sin] = [[1, 0, -1, 0][turns]!, [0, 1, 0, -1][turns]!];
  const content = `${frame(widget, w, h)}/Tx BMC q 1 0 0 -1 0 ${numbers(h)} cm 0 g\n${draw(w, h)}\nQ EMC`;
  const form = {
    Subtype: 'Form',
    BBox: [0, 0, w, h],
    Matrix: [cos, sin, -sin, cos, 0, 0],
    Resources: typesetter.resources,
  };
  return widget.context.register(widget.context.flateStream(content, form));
}

function showText(
  { dict, place: { field } }: Widget,
  value: string[],
  typesetter: Typesetter,
  form: PDFObject | undefined,
) {
  const text = value
    .map((entry) => field.options.find((option) => option.value === entry)?.label ?? entry)
    .join('\n');
  const asked = Number(/([\d.]+)\s+Tf/.exec(textOf(inherited(dict, 'DA') ?? get(form, 'DA')))?.[1]) || 12;
  const N = appearance(dict, typesetter, (w, h) => {
    const room = w - 2 * PADDING;
    const linesAt = (size: number) => (field.multiple ? typesetter.wrap(text, room / size) : linesOf(text));
    const fits = (size: number) =>
      linesAt(size).length * LINE_HEIGHT * size <= h &&
      linesAt(size).every((line) => typesetter.widthOf(line) * size <= room);
    let size = asked;
    while (size > 2 && !fits(size)) size *= 0.95;
    const spare = (h - linesAt(size).length * LINE_HEIGHT * size) / 2;
    const box = { x: PADDING, y: field.multiple ? Math.min(PADDING, spare) : spare, w: room, h };
    if (flagsOf(dict) & FLAG.comb && field.maxLength && isPlainText(text)) {
      const cell = w / field.maxLength;
      return [...text]
        .map((letter, index) => typesetter.draw([letter], { ...box, x: index * cell, w: cell }, size, 0.5))
        .join('\n');
    }
    return typesetter.draw(linesAt(size), box, size, (numberOf(inherited(dict, 'Q')) ?? 0) / 2);
  });
  dict.set(name('AP'), dict.context.obj({ N }));
}

function setButton({ dict, owner }: Widget, [chosen]: string[], typesetter: Typesetter, redraw: boolean) {
  const state = onState(dict);
  const on = chosen === textOf(state);
  dict.set(name('AS'), on ? state : name('Off'));
  if (on || !chosen) owner.set(name('V'), on ? state : name('Off'));
  if (!redraw && get(get(dict, 'AP'), 'N') instanceof PDFDict) return;
  const tick = (w: number, h: number) =>
    `${numbers(Math.min(w, h) / 8)} w 1 J 1 j ${numbers(w * 0.22, h * 0.52)} m ${numbers(w * 0.42, h * 0.74)} l ${numbers(w * 0.78, h * 0.26)} l S`;
  const states = dict.context.obj({ Off: appearance(dict, typesetter, () => '') });
  states.set(state, appearance(dict, typesetter, tick));
  dict.set(name('AP'), dict.context.obj({ N: states }));
}

/** Sets values and draws them, so that they show in every reader and in print. The fields stay live. */
export function fillFields(
  { catalog, context }: ObjectFile,
  widgets: Widget[],
  values: Edits['values'],
  typesetter: Typesetter,
): void {
  if (Object.keys(values).length === 0) return;
  const form = get(catalog, 'AcroForm');
  const undrawn = get(form, 'NeedAppearances') === PDFBool.True;
  for (const widget of widgets) {
    const { kind, field } = widget.place;
    const isButton = kind === 'tick' || kind === 'radio';
    if (!Object.hasOwn(values, field.name)) {
      if (undrawn && isButton) setButton(widget, field.value, typesetter, true);
      const shown = [...field.value, ...field.options.map((option) => option.label)].join('');
      if (undrawn && !isButton && isPlainText(shown)) showText(widget, field.value, typesetter, form);
      continue;
    }
    const value = values[field.name]!;
    if (isButton) {
      setButton(widget, value, typesetter, undrawn);
      continue;
    }
    const strings = value.map((entry) => PDFHexString.fromText(entry));
    widget.owner.set(name('V'), strings.length > 1 ? context.obj(strings) : (strings[0] ?? PDFString.of('')));
    for (const stale of ['I', 'RV']) widget.owner.delete(name(stale));
    showText(widget, value, typesetter, form);
  }
  // Readers would otherwise redraw the values in fonts that lack them, or show the XFA copy's old ones.
  if (form instanceof PDFDict) for (const key of ['NeedAppearances', 'XFA']) form.delete(name(key));
}
