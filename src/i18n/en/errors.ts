export const errors = {
  offline: "You're offline. Reconnect and try again.",
  timeout:
    'The server took too long to answer. Check your connection and try again.',
  unreachable:
    "Farefold's server can't be reached. Check your connection, or try again in a moment.",
  unexpected: 'Something went wrong. Try again.',
  invalid_request:
    "Something you entered wasn't accepted. Check it and try again.",
  invalid_credentials: "That email and password don't match.",
  invalid_token: 'You were signed out. Sign in again to continue.',
  invalid_code:
    'That code is wrong or has expired. Check it, or get a new one.',
  wrong_password: "That isn't your current password.",
  weak_password: 'That password is too easy to guess. Choose a longer one.',
  forbidden: 'Only an administrator can do this.',
  not_found: "This isn't available any more.",
  method_not_allowed: 'Update Farefold to do this.',
  stale_settings: 'Another administrator has saved changes in the meantime.',
  duplicate_pcc: 'Your agency already has this PCC.',
  duplicate_email: 'Someone already uses this email address.',
  last_administrator:
    'Your agency needs an administrator. Make someone else one first.',
  invitation_accepted: 'This person has already joined.',
  sub_agency_in_use:
    'This sub-agency still has people in it. Move them in Profile, under Team, first.',
  limit_reached:
    "You've reached the limit. Remove one that you don't need first.",
  ticket_not_issued: "This ticket is no longer valid, so it can't be sent.",
  invalid_file: "This file couldn't be read.",
  invalid_image: 'Choose a PNG or JPEG image.',
  invalid_pdf: "The PDF couldn't be attached. Try again.",
  too_large: 'This is too large to send.',
  too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  email_limit_reached: "You've reached the hourly limit on emails.",
  unavailable: 'Farefold is busy right now. Try again in a moment.',
  internal_error: 'Something went wrong on our side. Try again.',
  retryInMinutes_one: 'Too many attempts. Try again in a minute.',
  retryInMinutes_other:
    'Too many attempts. Try again in\u00a0{{count}}\u00a0minutes.',
} as const;
