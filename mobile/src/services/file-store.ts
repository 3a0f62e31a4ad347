/** Files addressed by relative path, because iOS relocates the app's container on each update. */
export interface FileStore {
  /** Moves the temporary file at `sourceUri` to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, content: ArrayBuffer): Promise<void>;
  /** Returns a URI that is valid until the app exits, or null when `path` does not exist. */
  getFileUri(path: string): Promise<string | null>;
  /** Deletes the file or the directory tree at `path`, if it exists. */
  deletePath(path: string): Promise<void>;
}
