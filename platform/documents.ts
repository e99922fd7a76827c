export interface PickedDocument {
  /** Read it with `FileSystem.copyFromUri`, then pass it to `FileSystem.releaseUri`. */
  uri: string;
  name: string;
  /** Null when the provider does not report a size. */
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Accepts any file type. Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
}

/** A rectangle in window coordinates, at which an iPad shows the share popover. */
export interface ShareAnchor {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Sharing {
  /** Resolves identically whether the user shared the file or cancelled. */
  shareFile: (path: string, options: { mimeType: string; anchor?: ShareAnchor }) => Promise<void>;
}
