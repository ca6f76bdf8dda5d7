import { decodeMessage } from '@wireless-printing/driverless/ipp/codec';
import {
  groupOf,
  GROUPS,
  MIME_TYPES,
  OPERATIONS,
  toAttributes,
  type Attributes,
} from '@wireless-printing/driverless/ipp/message';

const MARGINS = ['top', 'right', 'bottom', 'left'].map((edge) => `media-${edge}-margin`);

/** The printer in a recorded reply to Get-Printer-Attributes. */
export const recordedProfile = (reply: Uint8Array): Attributes =>
  groupOf(decodeMessage(reply), GROUPS.printer);

/** A colour, two-sided inkjet that takes only raster, as most real printers do. */
export const defaultProfile = (): Attributes =>
  toAttributes({
    'printer-make-and-model': ['text', 'Virtual printer'],
    'printer-uuid': ['uri', 'urn:uuid:5b0c1f0e-7a52-4c1b-9d43-0a6f3c1e8b27'],
    'printer-state': ['enum', 3],
    'printer-state-reasons': ['keyword', 'none'],
    'operations-supported': ['enum', ...Object.values(OPERATIONS)],
    'document-format-supported': ['mimeType', MIME_TYPES.urf],
    'urf-supported': ['keyword', 'V1.4', 'W8', 'SRGB24', 'RS300-600', 'DM3'],
    'color-supported': ['boolean', true],
    'copies-supported': ['range', [1, 99]],
    'print-color-mode-supported': ['keyword', 'color', 'monochrome'],
    'sides-supported': ['keyword', 'one-sided', 'two-sided-long-edge', 'two-sided-short-edge'],
    'media-supported': [
      'keyword',
      'iso_a4_210x297mm',
      'na_letter_8.5x11in',
      'na_legal_8.5x14in',
      'iso_a5_148x210mm',
      'na_index-4x6_4x6in',
      'na_5x7_5x7in',
    ],
    'media-col-supported': ['keyword', 'media-size', 'media-type', ...MARGINS],
    'media-type-supported': ['keyword', 'stationery', 'photographic', 'envelope'],
    ...Object.fromEntries(MARGINS.map((margin) => [`${margin}-supported`, ['integer', 0, 300]])),
    'marker-names': ['name', 'Black', 'Cyan', 'Magenta', 'Yellow'],
    'marker-colors': ['name', '#000000', '#00A6DC', '#E0288C', '#F5BE1E'],
    'marker-levels': ['integer', 72, 55, 38, 61],
  });
