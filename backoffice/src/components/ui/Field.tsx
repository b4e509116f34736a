import { type ReactNode, useId } from 'react';

interface ControlProps {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: (controlProps: ControlProps) => ReactNode;
}

export function Field({ label, hint, error, children: renderControl }: FieldProps): ReactNode {
  const id = useId();
  const descriptionId = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {renderControl({
        id,
        className: 'input',
        'aria-invalid': error !== undefined,
        'aria-describedby': descriptionId,
      })}
      <p id={descriptionId} aria-live="polite" className={error ? 'field-error' : 'caption'}>
        {error ?? hint}
      </p>
    </div>
  );
}
