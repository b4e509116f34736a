import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../components/ui/Button';
import { MessageView } from '../components/ui/MessageView';

export function FailurePage(): ReactNode {
  return (
    <main>
      <MessageView
        icon={TriangleAlert}
        title="Something went wrong"
        message="This page could not be shown."
      >
        <Button variant="primary" onClick={() => window.location.reload()}>
          Reload
        </Button>
      </MessageView>
    </main>
  );
}
