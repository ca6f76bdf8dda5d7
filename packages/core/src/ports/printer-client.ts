import type { PrinterCapabilities } from '../printing/capabilities.ts';
import type { Spool } from '../printing/spool.ts';

export interface PrinterAddress {
  uri: string;
  /** The certificate seen when the printer was added. Any other is refused. */
  certificateSha256: string | null;
}

export const PRINTER_PROBLEMS = ['jam', 'noPaper', 'coverOpen', 'noInk', 'paused'] as const;
export type PrinterProblem = (typeof PRINTER_PROBLEMS)[number];

export interface PrinterDescription {
  name: string;
  uuid: string | null;
  state: 'ready' | 'busy' | PrinterProblem;
  supplies: { name: string; color: string; percent: number }[];
  capabilities: PrinterCapabilities;
}

export interface SendOptions {
  jobName: string;
  signal?: AbortSignal;
  onSides?(sidesSent: number): void;
  /** The printer has the whole document. */
  onSent?(): Promise<void> | void;
}

export interface PrinterClient {
  /** Finds the port and path for whatever the user typed. */
  locate(typed: string): Promise<PrinterAddress & { description: PrinterDescription }>;
  describe(address: PrinterAddress): Promise<PrinterDescription>;
  /** Sends a job once and follows it. `sent` means that the printer took it and did not say how it ended. */
  print(address: PrinterAddress, spool: Spool, options: SendOptions): Promise<'completed' | 'sent'>;
}
