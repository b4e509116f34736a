import type { QListItem } from '@laneworth/core/q-list';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { mergeNotes } from '../../lib/q-list/merge';
import type { ListEditor } from './list-editor';

export interface NoteDraftState {
  text: string;
  /** The failure of the last save. `text` keeps what was typed. */
  error: unknown;
}

export interface NoteDraft {
  store: StoreApi<NoteDraftState>;
  setText: (text: string) => void;
  /** Saves what was typed, and takes in what a sync has stored meanwhile. Never rejects. */
  reconcileText: () => Promise<void>;
}

/** The text of an open note field, saved on every keystroke. */
export function createNoteDraft(
  saveNote: ListEditor['saveNote'],
  item: Pick<QListItem, 'id' | 'note'>,
): NoteDraft {
  const store = createStore<NoteDraftState>(() => ({ text: item.note, error: null }));
  const runSerially = pLimit(1);
  let storedNote = item.note;

  async function saveText(): Promise<void> {
    const submittedText = store.getState().text;
    try {
      storedNote = await saveNote(item.id, storedNote, submittedText);
      store.setState(({ text }) => ({
        text: mergeNotes(submittedText, text, storedNote),
        error: null,
      }));
    } catch (error) {
      store.setState({ error });
    }
  }

  return {
    store,
    setText(text) {
      store.setState({ text });
      void runSerially(saveText);
    },
    reconcileText: () => runSerially(saveText),
  };
}
