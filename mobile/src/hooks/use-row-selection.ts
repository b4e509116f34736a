import { useCallback, useState } from 'react';

export interface RowSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  selectIds: (ids: readonly string[]) => void;
  /** Also enters selection mode. */
  toggleId: (id: string) => void;
  endSelection: () => void;
}

export function useRowSelection(): RowSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const toggleId = useCallback((id: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (ids.has(id)) ids.delete(id);
      else ids.add(id);
      return ids;
    });
  }, []);
  return {
    selectedIds,
    toggleId,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    endSelection: () => setSelectedIds(null),
  };
}
