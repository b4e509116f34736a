import {
  downloadUrlResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  type SignedUrls,
  uploadUrlResponseSchema,
} from '@laneworth/core/q-list';
import axios from 'axios';
import type { QListApi } from '../../ports/q-list-api';
import type { HttpClient } from './http-client';

export function createHttpQListApi(http: HttpClient, baseURL: string): QListApi {
  function resolveUrls({ thumbnail, original }: SignedUrls): SignedUrls {
    return {
      thumbnail: axios.getUri({ baseURL, url: thumbnail }),
      original: axios.getUri({ baseURL, url: original }),
    };
  }

  return {
    pullChanges: (params, signal) =>
      http.requestJson(pullResponseSchema, { url: '/qlist', params, signal }),
    async pushChanges(data, signal) {
      const request = { method: 'POST', url: '/qlist', data, signal };
      return (await http.requestJson(pushResponseSchema, request)).results;
    },
    async requestUploadUrls(data, signal) {
      const request = { method: 'POST', url: '/media/upload-url', data, signal };
      const { urls } = await http.requestJson(uploadUrlResponseSchema, request);
      return urls && resolveUrls(urls);
    },
    async requestDownloadUrls(id, signal) {
      const request = { url: '/media/download-url', params: { id }, signal };
      return resolveUrls((await http.requestJson(downloadUrlResponseSchema, request)).urls);
    },
  };
}
