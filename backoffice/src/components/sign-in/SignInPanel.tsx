import { type ReactNode, useState } from 'react';
import { Mark } from '../shell/Mark';
import { Notice } from '../ui/Notice';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

interface SignInPanelProps {
  hasSessionEnded: boolean;
  children: ReactNode;
}

export function SignInPanel({ hasSessionEnded, children }: SignInPanelProps): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return (
    <main className="sign-in">
      <header>
        <Mark size={72} />
        <h1>Laneworth</h1>
        <p className="muted">Back office</p>
      </header>
      {hasSessionEnded && (
        <Notice tone="accent" title="Your sign-in has ended" message="Sign in again to continue." />
      )}
      <div className="card">
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
        ) : (
          <EmailForm
            defaultEmail={email}
            onSent={(request) => setStep({ ...request, isCodeSent: true })}
          />
        )}
      </div>
      {children}
    </main>
  );
}
