import { PAGE_SIZE } from '@laneworth/core/admin';
import { formatInteger } from '@laneworth/core/format';
import type { ReactNode } from 'react';
import { Button } from './Button';

interface PagerProps {
  pageIndex: number;
  totalCount: number;
  onChange: (pageIndex: number) => void;
}

export function Pager({ pageIndex, totalCount, onChange }: PagerProps): ReactNode {
  if (totalCount <= PAGE_SIZE) return null;
  const firstRow = pageIndex * PAGE_SIZE + 1;
  const lastRow = Math.min(firstRow + PAGE_SIZE - 1, totalCount);

  function openPage(index: number): void {
    onChange(index);
    window.scrollTo(0, 0);
  }

  return (
    <nav className="row spread" aria-label="Pages">
      <span className="caption">
        {formatInteger(firstRow)}–{formatInteger(lastRow)} of {formatInteger(totalCount)}
      </span>
      <div className="row">
        <Button disabled={pageIndex === 0} onClick={() => openPage(pageIndex - 1)}>
          Previous
        </Button>
        <Button disabled={lastRow === totalCount} onClick={() => openPage(pageIndex + 1)}>
          Next
        </Button>
      </div>
    </nav>
  );
}
