import type { CallOptions } from '@wireless-printing/core/ports/engine';
import type { FileInfo } from '@wireless-printing/core/ports/files';

export interface CallRequest {
  module: string;
  place: 'worker' | 'page';
  name: string;
  input: unknown;
  priority: NonNullable<CallOptions['priority']>;
}

/** What the engine's page, and each worker, answers. */
export interface EngineCalls {
  run(request: CallRequest): unknown;
}

export interface EngineSettings {
  concurrency: number;
  chunkBytes: number;
}

export interface Source {
  kind: 'file' | 'asset';
  name: string;
}

/** What the app answers. A chunk is base64 over a WebView's string bridge, and a Blob in a browser. */
export interface AppCalls<Chunk> {
  ready(input: null): EngineSettings;
  stat(source: Source): FileInfo | null;
  read(input: Source & { offset: number; length: number }): Chunk;
  /** Appends to an unfinished file; with `moveTo` it is then finished. */
  write(input: { part: string; chunk: Chunk; moveTo?: string }): void;
  discard(input: { part: string }): void;
}

/** The function through which a WebView's host hands the page a message. */
export const RECEIVE_FUNCTION = 'receiveFromApp';
/** The address under which the page is loaded from a string. Nothing is served there. */
export const PAGE_URL = 'http://localhost/';
export const PAGE_ASSET = 'index.html';
export const MODULE_GLOBAL = 'engineModule';
export const moduleAsset = (module: string): string => `${module}.module.js`;
