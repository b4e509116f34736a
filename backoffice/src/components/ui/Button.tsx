import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: LucideIcon;
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isBusy = false,
  disabled,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      disabled={disabled || isBusy}
      {...buttonProps}
    >
      {isBusy ? <LoaderCircle size={18} className="spinner" /> : Icon && <Icon size={18} />}
      {children}
    </button>
  );
}
