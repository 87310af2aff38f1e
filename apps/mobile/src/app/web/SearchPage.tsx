import { SearchScreen } from '../../features/search/SearchScreen';
import { useStrings } from '../../shared/i18n/use-strings';

/** The screen has no visible title, but a web page needs a heading. */
export function SearchPage() {
  const strings = useStrings();
  return (
    <>
      <h1 className="visually-hidden">{strings.search.title}</h1>
      <SearchScreen />
    </>
  );
}
