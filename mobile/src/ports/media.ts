import type { Media, MediaKind } from '@laneworth/core/q-list';
import type { ComponentType, Ref } from 'react';

/** A file in the cache, which the system may delete at any time. */
export interface TemporaryFile {
  uri: string;
  byteCount: number;
}

export interface Transfer {
  url: string;
  signal: AbortSignal;
  onProgress: () => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Permanent storage. Paths are relative, because iOS moves the app's directory on an update. */
export interface MediaFiles {
  moveFile: (temporaryUri: string, path: string) => Promise<void>;
  /** A URI that the image and video views can load, or null if there is no such file. */
  findUri: (path: string) => Promise<string | null>;
  /** Does nothing if there is no such directory. */
  deleteDirectory: (path: string) => Promise<void>;
  /** Does nothing if there is no such file. */
  deleteTemporaryFile: (uri: string) => Promise<void>;
  /** Sends a PUT request, and resolves for any status. */
  uploadFile: (path: string, contentType: string, transfer: Transfer) => Promise<UploadResponse>;
  downloadFile: (transfer: Transfer) => Promise<TemporaryFile>;
}

export interface EncodedMedia {
  contentType: Media['contentType'];
  original: TemporaryFile;
  thumbnail: TemporaryFile;
}

/** Writes new files that hold no location data, and leaves the source as it is. */
export interface MediaEncoder {
  encodePhoto: (sourceUri: string) => Promise<EncodedMedia>;
  encodeVideo: (sourceUri: string) => Promise<EncodedMedia>;
  getVideoSeconds: (sourceUri: string) => Promise<number>;
}

/** Captures resolve to the URI of a temporary file. */
export interface CaptureHandle {
  takePhoto: () => Promise<string>;
  /** Resolves after `stopRecording`, or after `maxSeconds`. */
  recordVideo: (maxSeconds: number) => Promise<string>;
  stopRecording: () => void;
}

export interface CaptureAccess {
  hasCamera: boolean;
  hasMicrophone: boolean;
}

export interface CaptureViewProps {
  ref: Ref<CaptureHandle>;
  kind: MediaKind;
  hasMicrophone: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface TextFile {
  name: string;
  content: string;
}

export interface MediaAdapters {
  files: MediaFiles;
  encoder: MediaEncoder;
  CaptureView: ComponentType<CaptureViewProps>;
  /** Asks for the microphone only if `kind` is video. */
  requestCaptureAccess: (kind: MediaKind) => Promise<CaptureAccess>;
  /** Resolves to the URIs of temporary files: none if the user cancels. */
  pickFromGallery: (kind: MediaKind, maxCount: number) => Promise<string[] | 'denied'>;
  openSettings: () => Promise<void>;
  shareCsv: (file: TextFile) => Promise<void>;
}
