import { i18n } from '../i18n';

const labelCache = new Map<string, string>();

/**
 * `i18n.t` with a cache. A document repeats its labels for every flight and passenger, and without
 * a JIT the lookups take three quarters of its rendering time. The cache outlives sign-out, so
 * `values` must hold no personal data.
 */
export const translateLabel = ((key: never, values?: never): string => {
  const cacheKey = JSON.stringify([i18n.language, key, values]);
  const label = labelCache.get(cacheKey) ?? i18n.t(key, values);
  labelCache.set(cacheKey, label);
  return label;
}) as typeof i18n.t;
