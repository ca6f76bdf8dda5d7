import type { Database } from './database.ts';
import type { Files } from './files.ts';
import type { RenderRequest } from './html-renderer.ts';
import type { ConnectOptions } from './sockets.ts';

export interface VirtualPrinterLinks {
  uri: string;
  trayUrl: string;
}

/** A port's methods as calls that take their arguments as a list. */
type CallsOf<Port> = {
  [Name in keyof Port]: Port[Name] extends (...input: infer Input) => Promise<infer Output>
    ? (input: Input) => Output
    : never;
};

/** What a computer lends the browser edition in place of a phone's system. Bytes are base64. */
export interface HostCalls extends CallsOf<Omit<Files, 'uri'>>, CallsOf<Database> {
  renderHtml(request: RenderRequest): void;
  convertToJpeg(input: [path: string, outputPath: string, maxSide: number]): void;
  virtualPrinter(input: null): VirtualPrinterLinks | null;
  isOnNetwork(input: null): boolean;
  connect(options: ConnectOptions): { id: string; certificateSha256: string | null };
  write(input: { id: string; base64: string }): void;
  read(input: { id: string; maxBytes: number }): string | null;
  sendFile(input: { id: string; path: string; offset: number; length: number }): void;
  receiveFile(input: { id: string; path: string; length: number }): number;
  close(input: { id: string }): void;
}
