import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@laneworth/core/accounts';

export const accountText = {
  tagline: 'Retail, wholesale and trade-in values in seconds, even with no signal.',
  audience: 'For licensed automotive professionals',
  signIn: 'Sign in',
  sessionEnded: 'Your sign-in has ended. Sign in again to pick up where you left off.',
  emailLabel: 'Work email',
  emailPlaceholder: 'name@dealership.com',
  emailHint: 'We will email you a code. New to Laneworth? You register next.',
  sendCode: 'Email me a code',
  codeLabel: `${SIGN_IN_CODE_LENGTH}-digit code`,
  formatCodeHint: (email: string): string =>
    `Sent to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
  submitCode: 'Continue',
  resendCode: 'Send a new code',
  codeResent: 'A new code is on its way.',
  changeEmail: 'Change email',

  registrationTitle: 'Register your dealership',
  registrationCaption:
    'Laneworth is for automotive professionals. We check each license before opening the guide.',
  fullName: 'Your name',
  dealershipName: 'Dealership name',
  licenseNumber: 'Dealer license number',
  state: 'State',
  statePlaceholder: 'Choose a state',
  role: 'Job role',
  rolePlaceholder: 'Choose a role',
  submitRegistration: 'Submit registration',
  summary: {
    name: 'Name',
    dealership: 'Dealership',
    license: 'License',
    state: 'State',
    role: 'Role',
  },

  pendingTitle: 'Registration under review',
  formatPendingMessage: (email: string): string =>
    `We are checking your dealer license, and will email ${email} when it is done.`,
  checkAgain: 'Check again',
  stillPending: 'Still under review. We will email you.',
  rejectedTitle: 'Registration not approved',
  rejectedMessage: 'You can correct your details and send them again.',
  rejectReason: 'Reason',
  correctRegistration: 'Correct and resubmit',
  suspendedTitle: 'Account suspended',
  suspendedMessage:
    'You have been signed out, and values were removed from this phone. Your saved vehicles, notes and photos are kept until the account is reinstated.',
  backToSignIn: 'Back to sign in',

  subscriptionTitle: 'Subscription needed',
  subscriptionMessage: 'Choose a plan to open the guide, or restore one you already bought.',
  restorePurchase: 'Restore purchase',
  noActiveSubscription: 'No active subscription was found.',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Values are removed from this phone, and signing in again needs a connection. Your Q-List and History are kept.',
  deleteAccount: 'Delete account',
  deleteAccountTitle: 'Delete your account?',
  deleteAccountMessage:
    'This permanently deletes your registration, Q-List, notes, photos, videos and History. It cannot be undone.',
  accountDeleted: 'Your account was deleted.',
} as const;
