import { X } from 'lucide-react';
import { createContext, type ReactNode, useContext, useEffect, useState } from 'react';
import { Button } from './Button';
import { Notice, type NoticeProps } from './Notice';

const SUCCESS_DURATION_MS = 8000;

type ShowToast = (toast: NoticeProps) => void;

const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

/** Shows one toast at a time. A success disappears by itself; any other stays until dismissed. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<NoticeProps | null>(null);
  useEffect(() => {
    if (toast?.tone !== 'good') return;
    const timer = setTimeout(() => setToast(null), SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const dismissButton = (
    <Button variant="plain" icon={X} aria-label="Dismiss" onClick={() => setToast(null)} />
  );
  return (
    <ToastContext value={setToast}>
      {children}
      <div className="toast" aria-live="polite">
        {toast && <Notice {...toast} action={dismissButton} />}
      </div>
    </ToastContext>
  );
}
