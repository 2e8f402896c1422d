export const team = {
  title: 'Team',
  rowSubtitle: 'Invitations and access',
  loadFailed: "Your team didn't load",
  groups: {
    invited: 'Invited',
    active: 'Members',
    deactivated: 'Deactivated',
  },
  alone: {
    title: "It's just you so far",
    message: 'Each agent you invite gets their own sign-in.',
  },
  you: 'You',
  pccCount_zero: 'No PCCs',
  pccCount_one: '1 PCC',
  pccCount_other: '{{count}} PCCs',
  statuses: {
    pending: 'Not joined yet',
    expired: 'Invitation expired',
    undelivered: 'Email not sent',
    deactivated: 'Deactivated',
  },
  invite: {
    title: 'Invite someone',
    heading: 'Who is joining?',
    subtitle: 'We email them a code that lasts 7 days.',
    email: 'Email',
    submit: 'Send invitation',
    sent: 'An invitation is on its way to {{name}}.',
  },
  member: {
    title: 'Team member',
    saved: 'Changes to {{name}} saved.',
  },
  fields: {
    name: 'Name',
    nameRequired: 'Enter their name.',
    role: 'Role',
    roleHints: {
      agent: 'Finds, previews and sends tickets',
      admin: 'Also manages the Control Panel, PCCs and team',
    },
    noSubAgency: 'None',
    subAgencyHint: 'Its name and logo replace yours on their tickets',
    noSubAgenciesHint: 'You can add sub-agencies in the Control Panel',
    pccAccess: 'PCC access',
    pccAccessSubtitle: 'Which offices they see tickets from',
    allPccs: 'All PCCs',
    allPccsHints: {
      agent: 'Also those you add later',
      admin: 'Administrators see every PCC',
    },
    pccsRequired: 'Choose at least one PCC.',
    pccsRequiredSummary: 'Under PCC access, choose what they can see.',
    defaultPccHint: 'They see its tickets first',
  },
  invitation: {
    pending: 'Their code lasts 7 days from when it was sent.',
    expired: 'Their code no longer works. Send a new one.',
    undelivered:
      "Their invitation couldn't be sent. If the address is wrong, deactivate this account and invite them again.",
    resend: 'Send invitation again',
  },
  deactivation: {
    action: 'Deactivate account',
    other: {
      title: 'Deactivate {{name}}?',
      message:
        "They're signed out at once and can't sign in until you reactivate them.",
    },
    self: {
      title: 'Deactivate your own account?',
      message:
        "You're signed out at once, and only another administrator can let you back in.",
    },
    confirm: 'Deactivate',
    done: '{{name}} was deactivated.',
  },
  reactivation: {
    notice: "They can't sign in until you reactivate them.",
    action: 'Reactivate',
    done: '{{name}} was reactivated.',
  },
} as const;
