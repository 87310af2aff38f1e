import { useAppState } from '../../store/hooks';
import { CATALOGUES, type Catalogue } from './catalogues';

export function useStrings(): Catalogue {
  return useAppState((state) => CATALOGUES[state.prefs.language]);
}
