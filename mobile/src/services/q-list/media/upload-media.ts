import { ApiError, errorBodySchema } from '@laneworth/core/errors';
import { describeFile, type Media, MEDIA_VARIANTS } from '@laneworth/core/q-list';
import { mediaText } from '../../../i18n/q-list';
import { ConnectionError, UserFacingError } from '../../../lib/errors';
import type { UploadState } from '../../../lib/q-list/records';
import type { UploadResponse } from '../../../ports/media';
import type { ListContext } from '../list-context';
import { isContentRefusal } from '../sync/refusals';
import { getMediaPath } from './media-paths';
import { runTransfer } from './transfer';

/** A captive portal answers 200, so no other status counts as success. */
const UPLOADED_STATUS = 204;

function parseApiError(body: string): ApiError | null {
  try {
    const { code, message } = errorBodySchema.parse(JSON.parse(body));
    return new ApiError(code, message);
  } catch {
    return null;
  }
}

/** Anything but a refusal of the file itself, an expired URL for example, is worth a retry. */
function toUploadError({ status, body }: UploadResponse): Error {
  const error = parseApiError(body);
  return isContentRefusal(error)
    ? error
    : new ConnectionError(`upload was answered with status ${status}`);
}

async function sendFiles(
  { api, files, userId }: ListContext,
  media: Media,
  signal: AbortSignal,
): Promise<void> {
  const urls = await api.requestUploadUrls(media, signal);
  if (!urls) return;
  for (const variant of MEDIA_VARIANTS) {
    const path = getMediaPath(userId, media, variant);
    if (!(await files.findUri(path))) throw new UserFacingError(mediaText.fileMissing);
    const response = await runTransfer(urls[variant], signal, (transfer) =>
      files.uploadFile(path, describeFile(media, variant).contentType, transfer),
    );
    if (response.status !== UPLOADED_STATUS) throw toUploadError(response);
  }
}

/** Records the outcome. Rejects only after a failure that a retry may overcome. */
export async function uploadMedia(
  context: ListContext,
  media: Media,
  signal: AbortSignal,
): Promise<void> {
  function setUploadState(state: UploadState, rejection: string | null = null): Promise<void> {
    return context.storage.runTransaction(async (transaction) => {
      await transaction.media.setUploadState(media.id, state, rejection);
      transaction.markChanged([media.itemId]);
    });
  }

  await setUploadState('uploading');
  try {
    await sendFiles(context, media, signal);
    await setUploadState('uploaded');
  } catch (error) {
    if (isContentRefusal(error) || error instanceof UserFacingError)
      return setUploadState('failed', error.message);
    await setUploadState(signal.aborted ? 'local' : 'failed');
    throw error;
  }
}
