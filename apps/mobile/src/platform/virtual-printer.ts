import type { VirtualPrinterLinks } from '@wireless-printing/core/ports/host';

/** Only a computer runs one. */
export const findVirtualPrinter = async (): Promise<VirtualPrinterLinks | null> => null;
