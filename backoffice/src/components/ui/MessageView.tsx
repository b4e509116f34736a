import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface MessageViewProps {
  icon: LucideIcon;
  title: string;
  message: ReactNode;
  /** Actions. */
  children?: ReactNode;
}

export function MessageView({ icon: Icon, title, message, children }: MessageViewProps): ReactNode {
  return (
    <div className="message-view">
      <span className="icon-ring">
        <Icon size={24} />
      </span>
      <div>
        <strong>{title}</strong>
        <p className="muted">{message}</p>
      </div>
      {children}
    </div>
  );
}
