import type { ReactElement, ReactNode } from 'react';
import { CameraGate } from '../../components/scanner/CameraGate';
import { CandidateList } from '../../components/scanner/CandidateList';
import { RetryMessage, TypedEntry } from '../../components/scanner/ScanFallbacks';
import { PageScrollView, PushedPage } from '../../components/ui/Page';
import { type Scanner, useScanner } from '../../hooks/use-scanner';
import { scannerText } from '../../i18n/scanner';

/** Returns null while the camera is in view. */
function renderOutcome(scanner: Scanner): ReactElement | null {
  const { state } = scanner;
  switch (state.status) {
    case 'ambiguous':
      return <CandidateList scanner={scanner} vins={state.vins} />;
    case 'typing':
      return (
        <TypedEntry
          scanner={scanner}
          title={scannerText.typeVin}
          message={scannerText.typeMessage}
        />
      );
    case 'notFound':
      return state.nearMiss === null ? (
        <RetryMessage
          scanner={scanner}
          title={scannerText.notFoundTitle}
          message={scannerText.notFoundMessage}
        />
      ) : (
        <TypedEntry
          scanner={scanner}
          title={scannerText.notFoundTitle}
          message={scannerText.nearMissMessage}
          nearMiss={state.nearMiss}
        />
      );
    case 'failed':
      return (
        <RetryMessage
          scanner={scanner}
          title={scannerText.failedTitle}
          message={scannerText.failedMessage}
        />
      );
    default:
      return null;
  }
}

export function ScannerScreen(): ReactNode {
  const scanner = useScanner();
  const outcome = renderOutcome(scanner);
  return (
    <PushedPage title={scannerText.title}>
      <CameraGate scanner={scanner} isHidden={outcome !== null} />
      {outcome && <PageScrollView>{outcome}</PageScrollView>}
    </PushedPage>
  );
}
