import type { ComponentType } from 'react';

/** Secure storage of the access token, the only value that the app persists. */
export interface TokenStorage {
  /** Resolves with null when no token is stored or the storage is unreadable. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface Connectivity {
  /**
   * Calls `listener` with the current state and after each change. Returns the
   * function that unsubscribes it.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Reads the state again, notifies the listeners and resolves with `isOnline`. */
  recheck(): Promise<boolean>;
}

/** A file in temporary storage. The caller that receives one must delete it. */
export interface TemporaryFile {
  readonly uri: string;
  /** The file name, with its extension. */
  readonly name: string;
  /** Adds the file to a multipart request body as the part `fieldName`. */
  appendToFormData(formData: FormData, fieldName: string): void;
  /** Never rejects, and may be called more than once. */
  delete(): Promise<void>;
}

export type ImagePickResult =
  | { status: 'picked'; file: TemporaryFile }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' }
  | { status: 'tooLarge' }
  | { status: 'unsupported' }
  | { status: 'failed' };

export interface ImagePicker {
  /**
   * Opens the photo library. A picked file is a PNG or JPEG, scaled down to fit
   * the upload limit of 1 MB. Never rejects.
   */
  pickImage(): Promise<ImagePickResult>;
}

export interface PdfRequest {
  html: string;
  /** The name that the recipient sees, with its `.pdf` extension. */
  fileName: string;
}

export interface PdfCreator {
  /** Prints `html` on A4 pages. Concurrent calls are safe. Rejects on failure. */
  createPdf(request: PdfRequest): Promise<TemporaryFile>;
}

/**
 * The system share sheet. Both methods resolve whether the user shared or
 * cancelled, because Android does not report the outcome reliably.
 */
export interface Sharing {
  /** `files` may be deleted as soon as the returned promise settles. */
  sharePdfs(files: readonly TemporaryFile[]): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface TemporaryStorage {
  /** Deletes every PDF and picked image, also those of an earlier process. Never rejects. */
  deleteAllFiles(): Promise<void>;
}

export interface HtmlViewProps {
  html: string;
  accessibilityLabel: string;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  imagePicker: ImagePicker;
  pdfCreator: PdfCreator;
  sharing: Sharing;
  temporaryStorage: TemporaryStorage;
  /** Fills its parent, fits the document to its width, scrolls, and zooms on pinch. */
  HtmlView: ComponentType<HtmlViewProps>;
}
