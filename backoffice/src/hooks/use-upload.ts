import type { ImportKind, ImportPreview } from '@laneworth/core/imports';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { uploadFile } from '../api/imports';

interface UploadState {
  fileName: string;
  isUploading: boolean;
  /** From 0 to 1. */
  sentFraction: number;
  error: Error | null;
  startUpload: (file: File) => void;
  cancelUpload: () => void;
}

/** Unmounting aborts the upload. */
export function useUpload(
  kind: ImportKind,
  onStaged: (preview: ImportPreview) => void,
): UploadState {
  const mutation = useMutation({ mutationFn: uploadFile });
  const [sentFraction, setSentFraction] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    fileName: mutation.variables?.file.name ?? '',
    isUploading: mutation.isPending,
    sentFraction,
    error: mutation.error,
    startUpload(file) {
      controllerRef.current = new AbortController();
      setSentFraction(0);
      const { signal } = controllerRef.current;
      mutation.mutate({ kind, file, signal, onProgress: setSentFraction }, { onSuccess: onStaged });
    },
    cancelUpload() {
      controllerRef.current?.abort();
      mutation.reset();
    },
  };
}
