import type { Decision } from '@laneworth/core/admin';
import type { MailMessage } from '../../mail/mailer';

export interface Recipient {
  email: string;
  fullName: string;
  dealershipName: string;
}

function describeDecision(
  decision: Decision,
  dealershipName: string,
): { subject: string; paragraphs: string[] } {
  switch (decision.action) {
    case 'approve':
      return {
        subject: 'Your Laneworth registration is approved',
        paragraphs: [
          `Your registration for ${dealershipName} is approved.`,
          'Open Laneworth to download the guide and start valuing vehicles.',
        ],
      };
    case 'reject':
      return {
        subject: 'Your Laneworth registration was not approved',
        paragraphs: [
          `Your registration for ${dealershipName} was not approved.`,
          `Reason: ${decision.reason}`,
          'You can correct your details in the app and send them again.',
        ],
      };
    case 'suspend':
      return {
        subject: 'Your Laneworth account is suspended',
        paragraphs: [
          `Your account for ${dealershipName} is suspended.`,
          'Your saved vehicles, notes and photos are kept until it is reinstated.',
        ],
      };
    case 'reinstate':
      return {
        subject: 'Your Laneworth account is reinstated',
        paragraphs: [
          `Your account for ${dealershipName} is active again.`,
          'Sign in to Laneworth to pick up where you left off.',
        ],
      };
  }
}

export function createDecisionEmail(recipient: Recipient, decision: Decision): MailMessage {
  const { subject, paragraphs } = describeDecision(decision, recipient.dealershipName);
  const text = [`Hello ${recipient.fullName},`, ...paragraphs].join('\n\n');
  return { to: recipient.email, subject, text };
}
