import type { AttachmentKind } from '@senda/domain';
import type { ComponentType } from 'react';

export interface PickedFile {
  /** A temporary file that the system may delete at any time. */
  uri: string;
  kind: AttachmentKind;
  fileName: string;
}

/** Each method resolves to an empty list when the user cancels. */
export interface FilePicker {
  captureWithCamera(kind: 'image' | 'video'): Promise<PickedFile[]>;
  pickFromGallery(maxFileCount: number): Promise<PickedFile[]>;
  pickPdf(): Promise<PickedFile[]>;
}

/** Each method consumes the temporary file at `uri` and resolves to the URI of a smaller one. */
export interface MediaCompressor {
  /** The result is always a JPEG, because the server cannot read HEIC. */
  compressImage(uri: string): Promise<string>;
  compressVideo(uri: string, onProgress: (fraction: number) => void): Promise<string>;
}

/** `uploads` is durable. The system may empty `cache` when the phone runs out of space. */
export type FileDirectory = 'uploads' | 'cache';

/** A relative location, because iOS moves the app's container on each update. */
export interface FileLocation {
  directory: FileDirectory;
  name: string;
}

/** Files that only this app can read. */
export interface FileStorage {
  /** Moves the file at `sourceUri` to `target` and resolves to its size in bytes. */
  moveFile(sourceUri: string, target: FileLocation): Promise<number>;
  /** Resolves to null when the file does not exist. */
  findUri(location: FileLocation): Promise<string | null>;
  /** Resolves to the URI of `target`. Rejects with an ApiError and leaves no partial file. */
  downloadFile(url: string, accessToken: string | null, target: FileLocation): Promise<string>;
  /** Returns a multipart body whose `file` part is read from `uri`. */
  createFormData(uri: string): Promise<FormData>;
  listNames(directory: FileDirectory): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(location: FileLocation): Promise<void>;
}

/** Each method opens the share sheet, and resolves also when the user dismisses it. */
export interface FileSharing {
  /** Prints `html` on A4 pages. `fileName` includes its extension. */
  shareHtmlAsPdf(html: string, fileName: string): Promise<void>;
  shareJson(json: string, fileName: string): Promise<void>;
}

export interface FileViewProps {
  uri: string;
  label: string;
  onError: () => void;
}

export interface FileServices {
  filePicker: FilePicker;
  mediaCompressor: MediaCompressor;
  fileStorage: FileStorage;
  fileSharing: FileSharing;
  /** Both views fill their parent. */
  PdfView: ComponentType<FileViewProps>;
  VideoView: ComponentType<FileViewProps>;
}
