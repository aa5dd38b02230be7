import { accepts } from 'hono/accepts';

const LANGUAGES = ['ko', 'en'];
const DEFAULT_LANGUAGE = 'ko';

/** Hono's own matcher does not take en-US for en. */
function matchLanguage(ranges) {
  return ranges
    .filter(({ q }) => q > 0)
    .sort((first, second) => second.q - first.q)
    .map(({ type }) => type.toLowerCase().split('-')[0])
    .find((language) => LANGUAGES.includes(language));
}

/** Returns 'ko' or 'en', by the request's Accept-Language. */
export function getLanguage(context) {
  const options = { header: 'Accept-Language', supports: LANGUAGES, match: matchLanguage };
  return accepts(context, options) ?? DEFAULT_LANGUAGE;
}
