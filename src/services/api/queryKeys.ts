/**
 * The first elements of every query key. Live updates invalidate by these prefixes, and going
 * offline clears everything under `tickets`, so each query with passenger data belongs there.
 */
export const queryKeys = {
  tickets: ['tickets'],
  settings: ['settings'],
  account: ['account'],
  me: ['account', 'me'],
  users: ['account', 'users'],
  subAgencies: ['account', 'subAgencies'],
  imports: ['imports'],
  emailOutcomes: ['emailOutcomes'],
  uploads: ['uploads'],
  faq: ['faq'],
  tokenRenewal: ['tokenRenewal'],
} as const;
