import { type CalendarDate, formatCalendarDate } from '@laneworth/core/calendar';
import {
  formatCount,
  formatDollars,
  formatInteger,
  formatMiles,
  formatSignedDollars,
} from '@laneworth/core/format';
import { MAX_NOTE_LENGTH, MAX_VIDEO_SECONDS, type MediaKind } from '@laneworth/core/q-list';
import { getRegionName } from '@laneworth/core/regions';
import { MILEAGE_NOT_SET, type ValuationInputs } from '@laneworth/core/valuation';
import { format } from 'date-fns/format';

const KIND_LABELS: Record<MediaKind, string> = { photo: 'Photo', video: 'Video' };

/** "1:05" */
function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function appendTotal(text: string, total: number | null): string {
  return total === null ? text : `${text} · ${formatDollars(total)}`;
}

export const qListText = {
  title: 'Q-List',
  caption: 'Your saved vehicles',
  formatSummary: (count: number, total: number | null): string =>
    appendTotal(formatCount(count, 'vehicle'), total),
  emptyTitle: 'Start your Q-List',
  emptyMessage: 'No saved vehicles. Save one from its values screen.',
  search: 'Vehicle, VIN or note',
  sort: 'Sort',
  formatSort: (order: string): string => `Sort, ${order}`,
  sortOrders: {
    newest: 'Newest first',
    oldest: 'Oldest first',
    highestValue: 'Highest value',
    lowestValue: 'Lowest value',
    lowestMileage: 'Lowest mileage',
    name: 'Make and model',
  },
  share: 'Share as CSV',
  formatFileName: (date: CalendarDate): string => `q-list-${date}.csv`,
  select: 'Select',
  selectAll: 'Select all',
  selectNone: 'Select none',
  done: 'Done',
  formatSelection: (count: number, total: number | null): string =>
    appendTotal(`${formatInteger(count)} selected`, total),
  formatInputs: ({ mileage, state }: ValuationInputs): string =>
    `${mileage === null ? MILEAGE_NOT_SET : formatMiles(mileage)} · ${getRegionName(state)}`,
  formatMovement: (difference: number): string =>
    difference === 0 ? 'No change since saved' : `${formatSignedDollars(difference)} since saved`,
  formatMediaCount: (count: number): string =>
    formatCount(count, 'photo or video', 'photos and videos'),

  delete: 'Delete',
  formatDeleteTitle: (names: readonly string[]): string =>
    names.length === 1
      ? `Delete the ${names[0]}?`
      : `Delete ${formatCount(names.length, 'vehicle')}?`,
  formatDeleteMessage: (mediaCount: number): string =>
    mediaCount === 0
      ? 'Saved values and notes are deleted from all your devices. This cannot be undone.'
      : `Saved values, notes and ${qListText.formatMediaCount(mediaCount)} are deleted from all your devices. This cannot be undone.`,
  formatDeleted: (count: number): string => `${formatCount(count, 'vehicle')} deleted.`,

  backupStates: { complete: 'Backed up', waiting: 'Waiting to back up', rejected: 'Not backed up' },
  formatWaitingCount: (count: number): string => `${formatInteger(count)} waiting to back up`,
  formatRejectedCount: (count: number): string => `${formatInteger(count)} not backed up`,
  syncFailedTitle: 'Q-List not synced',
  rejectedTitle: 'Kept on this phone, but not backed up',
} as const;

export const saveText = {
  save: 'Save to Q-List',
  saved: 'Saved to your Q-List.',
  updated: 'Saved vehicle updated.',
  addPhotos: 'Add photos',
  view: 'View saved',
  duplicateTitle: 'Already in your Q-List',
  duplicateMessage: 'Update keeps its note, photos and earlier values.',
  update: 'Update',
  saveAnother: 'Save another',
  savedColumn: 'Saved',
  newColumn: 'New',
  difference: 'Difference',
} as const;

export const savedText = {
  title: 'Saved Vehicle',
  missingTitle: 'Not in your Q-List',
  missingMessage: 'This vehicle is no longer in your Q-List.',
  openList: 'Open the Q-List',
  deleteVehicle: 'Delete vehicle',
  formatSavedOn: (instant: string): string => `Saved ${format(instant, 'MMM d, yyyy')}`,
  formatSavedAt: (instant: string): string => format(instant, 'MMM d, yyyy, h:mm a'),
  formatValueDate: (date: CalendarDate | null): string =>
    date ? formatCalendarDate(date) : 'None',
  formatToday: (total: number): string => `Today ${formatDollars(total)}`,
  savedValues: 'Saved values',
  noOptions: 'None',
  valueDate: 'Value date',
  openValues: 'Open in Vehicle Values',
  earlierSnapshots: 'Earlier snapshots',

  note: 'Note',
  notePlaceholder: 'Lane, run number, damage, your bid…',
  formatNoteHint: (length: number): string =>
    length > MAX_NOTE_LENGTH
      ? `Edits from two devices were both kept. Shorten the note to add more. ${length}/${MAX_NOTE_LENGTH}`
      : `Saves as you type · ${length}/${MAX_NOTE_LENGTH}`,
  noteFailedTitle: 'Note not saved',
  noteLeaveMessage: 'If you leave now, your latest changes to the note are lost.',
  noteLeave: 'Leave anyway',
} as const;

export const revalueText = {
  action: "Revalue with today's data",
  title: 'Revalue',
  offlineMessage: 'Connect to get today’s values. Your saved values have not changed.',
  unlisted: 'The guide has no values for this vehicle today. Your saved values have not changed.',
  loading: 'Getting today’s values',
  todayColumn: 'Today',
  explanation: 'The saved values stay under Earlier snapshots.',
  confirm: 'Use today’s values',
  keep: 'Keep saved values',
  done: 'Revalued.',
} as const;

export const mediaText = {
  title: 'Photos and videos',
  add: { photo: 'Add Photo', video: 'Add Video' },
  capture: { photo: 'Take photos', video: 'Record a video' },
  gallery: 'Choose from gallery',
  hints: {
    photo: 'Photos are saved without their location.',
    video: `Up to ${MAX_VIDEO_SECONDS} seconds. Videos are saved without their location.`,
  },
  formatDuration,
  formatPosition: (kind: MediaKind, index: number, count: number): string =>
    `${KIND_LABELS[kind]} ${index + 1} of ${count}`,
  uploadStates: {
    local: 'Waiting',
    uploading: 'Uploading',
    uploaded: 'Uploaded',
    failed: 'Failed',
  },
  offlineQueue: 'Saved on this phone. Uploads start when you are back online.',
  wifiQueue: 'Saved on this phone. Wi-Fi only is on, so uploads wait for Wi-Fi.',
  failedTitle: 'Upload failed',
  failedMessage: 'It is safe on this phone, and Laneworth keeps trying.',

  saving: 'Saving',
  formatNotSaved: (kind: MediaKind, count: number): string =>
    `${formatCount(count, kind)} not saved`,
  discard: 'Discard',
  unreadable: 'This file could not be read or converted.',
  fileMissing: 'The file is no longer on this phone.',
  formatTooLong: (seconds: number): string =>
    `This video runs ${formatDuration(seconds)}, and the limit is ${MAX_VIDEO_SECONDS} seconds. Trim it and add it again.`,

  openSettings: 'Open Settings',
  galleryDenied: 'Laneworth may not open your gallery. Allow photo access in Settings.',
  cameraDeniedTitle: 'Camera access is off',
  cameraDeniedMessage:
    'Laneworth needs the camera to take photos and videos of this vehicle. Allow it in Settings.',
  cameraFailedTitle: 'The camera did not start',
  cameraFailedMessage: 'Close other apps that use it and try again, or choose from the gallery.',
  microphoneDenied: 'Microphone access is off, so videos have no sound.',
  shutter: { photo: 'Take photo', video: 'Start recording' },
  formatRecordingTime: (seconds: number): string =>
    `${formatDuration(seconds)} / ${formatDuration(MAX_VIDEO_SECONDS)}`,
  stopRecording: 'Stop recording',
  formatSavedCount: (count: number): string => `${count} saved`,

  previous: 'Previous',
  next: 'Next',
  formatDelete: (kind: MediaKind): string => `Delete ${kind}`,
  formatDeleteTitle: (kind: MediaKind): string => `Delete this ${kind}?`,
  deleteMessage: 'It is deleted from all your devices. This cannot be undone.',
  emptyTitle: 'No photos or videos',
  remoteOffline: 'This was added on another device. Connect to see it.',
  remoteWifiOnly: 'This was added on another device, and Wi-Fi only is on.',
  playbackFailed: 'This video could not be played. Go back and open it again.',
} as const;
