import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

export type Tone = 'accent' | 'good' | 'caution' | 'bad';

interface BadgeProps {
  tone?: Tone | 'neutral';
  icon?: LucideIcon;
  children: ReactNode;
}

export function Badge({ tone = 'neutral', icon: Icon, children }: BadgeProps): ReactNode {
  return (
    <span className={`badge tone-${tone}`}>
      {Icon && <Icon size={14} />}
      {children}
    </span>
  );
}
