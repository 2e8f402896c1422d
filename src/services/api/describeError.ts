import { i18n } from '../../i18n';
import { ApiError } from './errors';

/** Returns what the user is told about `error`. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return i18n.t('errors.unexpected');
  }
  if (error.code === 'too_many_attempts' && error.retryAfterSeconds) {
    const count = Math.ceil(error.retryAfterSeconds / 60);
    return i18n.t('errors.retryInMinutes', { count });
  }
  // The fallback covers a code that a newer server has added.
  return i18n.t([`errors.${error.code}`, 'errors.unexpected']);
}
