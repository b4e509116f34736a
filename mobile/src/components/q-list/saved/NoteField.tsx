import { MAX_NOTE_LENGTH, type QListItem } from '@laneworth/core/q-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_GAP } from '../../../constants/theme';
import { useNoteDraft } from '../../../hooks/use-q-list';
import { savedText } from '../../../i18n/q-list';
import { TextField } from '../../ui/TextField';
import { NoteFailure } from './NoteFailure';

export function NoteField({ item }: { item: QListItem }): ReactNode {
  const { text, error, setText, reconcileText } = useNoteDraft(item);
  return (
    <>
      <TextField
        multiline
        // iOS scrolls the page to the caret only if the field does not scroll itself.
        scrollEnabled={false}
        label={savedText.note}
        placeholder={savedText.notePlaceholder}
        hint={savedText.formatNoteHint(text.length)}
        // A lower limit would make the native field truncate a merged note.
        maxLength={Math.max(MAX_NOTE_LENGTH, text.length)}
        value={text}
        onChangeText={setText}
        inputStyle={styles.input}
      />
      {error !== null && <NoteFailure error={error} onRetry={reconcileText} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 96, paddingTop: ROW_GAP, paddingBottom: ROW_GAP, textAlignVertical: 'top' },
});
