import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { useComparison } from '../store/useComparison';
import { useDishSearch } from '../store/useDishSearch';

/** False during a search too, when the keyboard and the matches need the room. */
export function useCanOrderDinner(): boolean {
  const online = useOnline();
  const searching = useDishSearch((text) => text !== '');
  const laid = useComparison(({ dinner, ticked }) => dinner.length > 0 && ticked.length > 0);
  return online && laid && !searching;
}
