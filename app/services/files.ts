/**
 * The app's own lasting files. Paths are relative, such as `<userId>/photos/<name>.jpg`,
 * because iOS moves the app's folder on an update.
 */
export interface FileStore {
  write: (path: string, bytes: ArrayBuffer) => Promise<void>;
  read: (path: string) => Promise<ArrayBuffer>;
  /** A URI that `Image` can show, or null if there is no such file. */
  uriOf: (path: string) => Promise<string | null>;
  /** The names of the files in a folder. A missing folder is empty. */
  list: (folder: string) => Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
}
