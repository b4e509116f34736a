import {
  ADMIN_API_PATH,
  fileFormatSchema,
  publicationPageSchema,
  publishResultSchema,
  UPLOAD_CONTENT_TYPE,
  UPLOAD_TOO_LARGE_MESSAGE,
} from '@laneworth/core/admin';
import {
  type ImportKind,
  type ImportPreview,
  importPreviewSchema,
  MAX_IMPORT_BYTES,
  type Publication,
  publicationSchema,
} from '@laneworth/core/imports';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { NO_TIMEOUT, requestJson, sendRequest } from './http-client';

export interface Upload {
  kind: ImportKind;
  file: File;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export function getExportUrl(kind: ImportKind): string {
  return `${ADMIN_API_PATH}/exports/${kind}`;
}

export function useFileFormat(kind: ImportKind): UseQueryResult<{ columnNames: string[] }> {
  return useQuery({
    queryKey: ['formats', kind],
    queryFn: () => requestJson(fileFormatSchema, { url: `/formats/${kind}` }),
    staleTime: 'static',
  });
}

export function usePreview(importId: number): UseQueryResult<ImportPreview> {
  return useQuery({
    queryKey: ['imports', importId],
    queryFn: () => requestJson(importPreviewSchema, { url: `/imports/${importId}` }),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function usePublications(kind: ImportKind): UseInfiniteQueryResult<Publication[]> {
  return useInfiniteQuery({
    queryKey: ['publications', kind],
    queryFn: ({ pageParam: beforeId }) =>
      requestJson(publicationPageSchema, { url: '/publications', params: { kind, beforeId } }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.nextBeforeId,
    select: ({ pages }) => pages.flatMap((page) => page.publications),
  });
}

export async function uploadFile({
  kind,
  file,
  signal,
  onProgress,
}: Upload): Promise<ImportPreview> {
  if (file.size > MAX_IMPORT_BYTES) throw new Error(UPLOAD_TOO_LARGE_MESSAGE);
  return requestJson(importPreviewSchema, {
    method: 'POST',
    url: '/imports',
    params: { kind, fileName: file.name },
    headers: { 'Content-Type': UPLOAD_CONTENT_TYPE },
    data: file,
    signal,
    timeout: NO_TIMEOUT,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export async function discardUpload(importId: number): Promise<void> {
  await sendRequest({ method: 'DELETE', url: `/imports/${importId}` });
}

/** Resolves to null if the file changes nothing. */
export async function publishUpload(
  importId: number,
  isConfirmed: boolean,
): Promise<Publication | null> {
  const { publication } = await requestJson(publishResultSchema, {
    method: 'POST',
    url: `/imports/${importId}/publication`,
    data: { isConfirmed },
    timeout: NO_TIMEOUT,
  });
  return publication;
}

export function rollBackPublication(publicationId: number): Promise<Publication> {
  const url = `/publications/${publicationId}/rollback`;
  return requestJson(publicationSchema, { method: 'POST', url, timeout: NO_TIMEOUT });
}
