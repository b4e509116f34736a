import { useQuery } from '@tanstack/react-query';
import { FlaskConical } from 'lucide-react';
import type { ReactNode } from 'react';
import { sessionQuery } from '../../api/session';
import { Badge } from '../ui/Badge';

interface PageProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function Page({ title, caption, children }: PageProps): ReactNode {
  const { data: session } = useQuery(sessionQuery);
  return (
    <main className="page">
      <title>{`${title} · Laneworth back office`}</title>
      <header className="row spread">
        <div>
          <h1>{title}</h1>
          {caption && <p className="muted">{caption}</p>}
        </div>
        {session?.isSample && (
          <Badge tone="accent" icon={FlaskConical}>
            Sample values
          </Badge>
        )}
      </header>
      {children}
    </main>
  );
}
