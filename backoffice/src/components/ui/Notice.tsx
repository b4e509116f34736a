import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from './Badge';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  good: CircleCheck,
  caution: TriangleAlert,
  bad: CircleAlert,
};

export interface NoticeProps {
  tone: Tone;
  title: string;
  message?: ReactNode;
  action?: ReactNode;
}

export function Notice({ tone, title, message, action }: NoticeProps): ReactNode {
  const Icon = TONE_ICONS[tone];
  const role = tone === 'bad' || tone === 'caution' ? 'alert' : 'status';
  return (
    <div role={role} className={`notice tone-${tone}`}>
      <Icon size={22} />
      <div className="notice-text">
        <strong>{title}</strong>
        {message && <p>{message}</p>}
      </div>
      {action}
    </div>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="bad" title={error.message} />;
}
