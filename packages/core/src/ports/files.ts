export interface FileInfo {
  size: number;
  /** Milliseconds since 1970. */
  modifiedAt: number;
}

export interface FolderEntry {
  name: string;
  isFolder: boolean;
  size: number;
}

/** A file from outside that an adapter has copied under `tmp/`. The name is untrusted text. */
export interface IncomingFile {
  path: string;
  name: string;
}

/**
 * The app's private data folder. Paths are relative, with forward slashes, and never hold users' text.
 * Whatever writes makes the folders it needs.
 */
export interface Files {
  /** Null when there is no such file. */
  stat(path: string): Promise<FileInfo | null>;
  /** Empty when there is no such folder. */
  list(folder: string): Promise<FolderEntry[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Gives fewer bytes at the end of the file. */
  readBase64(path: string, offset: number, length: number): Promise<string>;
  /** Makes the file if it is missing. */
  appendBase64(path: string, base64: string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Renames a file, replacing any file at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, and is content if it is missing. */
  remove(path: string): Promise<void>;
  /** An address from which an image view can load the file. */
  uri(path: string): string;
}
