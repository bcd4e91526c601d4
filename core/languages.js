export const LANGUAGES = ['en', 'es', 'fr', 'zh-Hant'];

const getPrimarySubtag = (languageTag) => languageTag.toLowerCase().split(/[-_]/)[0];

/** Returns the first of `LANGUAGES` that `languageTags` ask for, in their order, or English. */
export function resolveLanguage(languageTags) {
  const matches = languageTags.map((tag) =>
    LANGUAGES.find((language) => getPrimarySubtag(language) === getPrimarySubtag(tag)),
  );
  return matches.find(Boolean) ?? 'en';
}
