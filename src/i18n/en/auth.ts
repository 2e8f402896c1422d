export const auth = {
  email: 'Email',
  signIn: {
    tagline: 'Every ticket you issue, in your own brand',
    password: 'Password',
    passwordRequired: 'Enter your password.',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    acceptInvitation: 'I have an invitation code',
    privacy: 'No ticket or passenger data stays on this phone',
    signedOutTitle: 'You were signed out',
    signedOutMessage:
      'Your sign-in expired or your account changed. Sign in again to continue.',
  },
  reset: {
    title: 'Reset password',
    heading: 'Forgot your password?',
    message: "Enter the email you sign in with, and we'll send you a code.",
    submit: 'Send code',
    haveCode: 'I already have a code',
    sentHeading: 'Check your email',
    sentMessage:
      "If {{email}} has an account, we've sent it a code. It works for 15\u00a0minutes.",
    enterCode: 'Enter the code',
    sendAgain: 'Change the address or send again',
  },
  setPassword: {
    reset: {
      title: 'Set password',
      heading: 'Choose a new password',
      message:
        "Enter the code from the email. You'll be signed out on your other phones.",
      submit: 'Set password',
      done: 'Your password is set.',
    },
    invitation: {
      title: 'Join your agency',
      heading: 'Welcome to Farefold',
      message:
        'Enter the code from your invitation email, then choose your password.',
      submit: 'Join and sign in',
      done: 'Your password is set. Welcome to Farefold.',
    },
    code: 'Code',
    codeHint: 'The {{length}} digits in the email',
    codeInvalid: 'Enter the {{length}} digits in the email.',
    password: 'New password',
    requestNewCode: 'Get a new code',
    invitationExpiry:
      'Code expired? Ask your administrator to send the invitation again.',
  },
} as const;
