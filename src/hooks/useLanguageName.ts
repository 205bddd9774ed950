import { matchLanguage } from '../../locales/languages';
import { useLanguagesQuery } from '../api/languages';

/** A language's name, from the server since Hermes knows none. One that it lacks shows as its tag. */
export function useLanguageName(tag: string | null | undefined): string | null {
  const { data = [], isLoading } = useLanguagesQuery(undefined, { skip: !tag });
  if (!tag || isLoading) {
    return null;
  }
  const known = matchLanguage(
    [tag],
    data.map(language => language.tag),
  );
  return data.find(language => language.tag === known)?.name ?? tag;
}
