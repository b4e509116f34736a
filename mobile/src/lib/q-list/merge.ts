import type { QListItem, Snapshot } from '@laneworth/core/q-list';

function splitLines(note: string): string[] {
  return note === '' ? [] : note.split('\n');
}

/** A three-way merge by lines. A line that both sides changed appears in both versions. */
export function mergeNotes(base: string, local: string, remote: string): string {
  if (local === base) return remote;
  if (remote === base || remote === local) return local;

  const baseLines = splitLines(base);
  const localLines = splitLines(local);
  const keptLines = splitLines(remote).filter(
    (line) => !baseLines.includes(line) || localLines.includes(line),
  );
  const addedLines = localLines.filter(
    (line) => !baseLines.includes(line) && !keptLines.includes(line),
  );
  return [...keptLines, ...addedLines].join('\n');
}

function compareNewestFirst(first: Snapshot, second: Snapshot): number {
  return Date.parse(second.savedAt) - Date.parse(first.savedAt);
}

/** Keeps the snapshots and the note text of both sides. */
export function mergeItems(baseNote: string, local: QListItem, remote: QListItem): QListItem {
  const remoteIds = new Set(remote.snapshots.map(({ id }) => id));
  const snapshots: QListItem['snapshots'] = [
    ...remote.snapshots,
    ...local.snapshots.filter(({ id }) => !remoteIds.has(id)),
  ];
  return {
    ...remote,
    note: mergeNotes(baseNote, local.note, remote.note),
    snapshots: snapshots.sort(compareNewestFirst),
  };
}
