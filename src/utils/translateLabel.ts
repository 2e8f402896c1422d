import { i18n } from '../i18n';

type LabelValues = Record<string, string | number> & { count?: number };

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

/** It outlives sign-out, so it holds templates and never the values that fill them. */
const templateCache = new Map<string, string>();

function getTemplate(key: never, count: number | undefined): string {
  const cacheKey = `${i18n.language} ${key} ${count}`;
  const template =
    templateCache.get(cacheKey) ??
    i18n.t(key, { count, skipInterpolation: true });
  templateCache.set(cacheKey, template);
  return template;
}

/**
 * `i18n.t` with a cache. A document repeats its labels for every flight and passenger, and without
 * a JIT the lookups take three quarters of its rendering time.
 */
export const translateLabel = ((key: never, values?: LabelValues): string => {
  const template = getTemplate(key, values?.count);
  return values
    ? template.replace(PLACEHOLDER, (_match, name) => String(values[name]))
    : template;
}) as typeof i18n.t;
