export interface Background {
  /** Keeps the screen awake, and the app running as long as the system allows, until `work` settles. */
  during<T>(title: string, work: () => Promise<T>): Promise<T>;
}
