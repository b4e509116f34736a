import { type ReactNode, type SyntheticEvent, useId, useLayoutEffect, useRef } from 'react';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface DialogProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Keeps Escape from discarding typed text. */
  hasUnsavedInput?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A modal confirmation, open while it is mounted. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, confirmLabel, isDestructive, isBusy, hasUnsavedInput, error = null } = props;
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Closing it before its removal returns the focus to the control that opened it.
    return () => dialog?.close();
  }, []);

  function handleEscape(event: SyntheticEvent): void {
    // A browser closes the dialog regardless at the second Escape, which is not cancelable.
    if (event.cancelable && (isBusy || hasUnsavedInput)) event.preventDefault();
    else props.onCancel();
  }

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    props.onConfirm();
  }

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} onCancel={handleEscape}>
      <form className="stack" noValidate onSubmit={handleSubmit}>
        <h2 id={titleId}>{title}</h2>
        {props.children}
        <ErrorNotice error={error} />
        <div className="row end">
          <Button disabled={isBusy} onClick={props.onCancel}>
            Cancel
          </Button>
          <Button type="submit" variant={isDestructive ? 'danger' : 'primary'} isBusy={isBusy}>
            {confirmLabel}
          </Button>
        </div>
      </form>
    </dialog>
  );
}
