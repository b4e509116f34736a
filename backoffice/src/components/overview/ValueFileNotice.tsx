import type { Overview } from '@laneworth/core/admin';
import { formatCalendarDate } from '@laneworth/core/calendar';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Notice } from '../ui/Notice';

/** Names the next step while dealers lack today's values. */
export function ValueFileNotice({ overview }: { overview: Overview }): ReactNode {
  const { styleCount, valueDate, valueFileStatus } = overview;
  if (styleCount === 0) {
    return (
      <Notice
        tone="accent"
        title="Start with the vehicle catalog"
        message={
          <>
            Run <code>npm run admin -- load-catalog</code> on the server, or import your own styles.
          </>
        }
        action={
          <Link to="/imports/styles" className="button button-primary">
            Import styles
          </Link>
        }
      />
    );
  }

  const uploadLink = (
    <Link to="/values" className="button button-primary">
      Upload values
    </Link>
  );
  if (valueDate === null) {
    const message = 'Dealers can look vehicles up, but see no figures.';
    return (
      <Notice
        tone="accent"
        title="Publish your first value file"
        message={message}
        action={uploadLink}
      />
    );
  }
  if (valueFileStatus !== 'late') return null;
  const message = `Dealers still see the values of ${formatCalendarDate(valueDate)}.`;
  return (
    <Notice
      tone="caution"
      title="Today’s value file is late"
      message={message}
      action={uploadLink}
    />
  );
}
