import { Compass } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Page } from '../components/shell/Page';
import { MessageView } from '../components/ui/MessageView';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found">
      <MessageView
        icon={Compass}
        title="Nothing is at this address"
        message="The link may be out of date."
      >
        <Link to="/" className="button button-primary">
          Go to the overview
        </Link>
      </MessageView>
    </Page>
  );
}
