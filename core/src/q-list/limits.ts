import { formatInteger } from '../format';

const MEGABYTE = 1_000_000;
const GIGABYTE = 1000 * MEGABYTE;

export const MAX_ITEMS_PER_USER = 25_000;
export const MAX_SNAPSHOTS_PER_ITEM = 50;
export const MAX_ITEM_JSON_LENGTH = 800_000;
export const MAX_LIST_JSON_LENGTH = 500 * MEGABYTE;

export const MAX_NOTE_LENGTH = 500;
/** A merge keeps the text of every device, so its result may exceed `MAX_NOTE_LENGTH`. */
export const MAX_MERGED_NOTE_LENGTH = 5000;

export const MAX_MEDIA_PER_ITEM = 40;
export const MAX_FILE_BYTES = { photo: 10 * MEGABYTE, video: 100 * MEGABYTE } as const;
export const MAX_THUMBNAIL_BYTES = MEGABYTE;
export const MAX_MEDIA_BYTES_PER_USER = 20 * GIGABYTE;
export const MAX_VIDEO_SECONDS = 60;

export const LIMIT_MESSAGES = {
  itemCount: `Your Q-List is full at ${formatInteger(MAX_ITEMS_PER_USER)} vehicles. Delete some to make room.`,
  listSize: 'Your Q-List has used all of its storage. Delete some vehicles to make room.',
  snapshotCount: `A saved vehicle keeps up to ${MAX_SNAPSHOTS_PER_ITEM} snapshots. Save it again as another vehicle.`,
  itemSize: 'This vehicle has no room for more snapshots. Save it again as another vehicle.',
  noteLength: `Shorten the note to ${MAX_NOTE_LENGTH} characters.`,
  mediaCount: `A saved vehicle holds up to ${MAX_MEDIA_PER_ITEM} photos and videos. Delete one to make room.`,
  fileSize: `A photo can be up to ${MAX_FILE_BYTES.photo / MEGABYTE} MB, and a video up to ${MAX_FILE_BYTES.video / MEGABYTE} MB.`,
  mediaSize: `Your photos and videos have filled your ${MAX_MEDIA_BYTES_PER_USER / GIGABYTE} GB. Delete some to make room.`,
} as const;
