import { IMPORT_KIND_LABELS, type ImportKind } from '@laneworth/core/imports';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { ImportPanel } from '../components/imports/ImportPanel';
import { Page } from '../components/shell/Page';
import { REFERENCE_KINDS } from '../lib/import-kinds';

export function ImportsPage({ kind }: { kind: ImportKind }): ReactNode {
  return (
    <Page title="Imports" caption="The catalog, the adjustments and auction sales">
      <nav className="row" aria-label="Kinds of file">
        {REFERENCE_KINDS.map((linkedKind) => (
          <NavLink key={linkedKind} to={`/imports/${linkedKind}`} className="chip">
            {IMPORT_KIND_LABELS[linkedKind]}
          </NavLink>
        ))}
      </nav>
      <ImportPanel key={kind} kind={kind} />
    </Page>
  );
}
