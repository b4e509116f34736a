import type { ReactNode } from 'react';

interface CardProps {
  title: string;
  caption?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Card({ title, caption, action, children }: CardProps): ReactNode {
  return (
    <section className="card stack" aria-label={title}>
      <header className="row spread">
        <div>
          <h2>{title}</h2>
          {caption && <p className="caption">{caption}</p>}
        </div>
        {action}
      </header>
      {children}
    </section>
  );
}
