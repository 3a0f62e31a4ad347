export interface Download {
  /** Relative to the API's address. */
  url: string;
  fileName: string;
  mimeType: string;
}
