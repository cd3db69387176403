import { useTicksFollowCity } from '@/presentation/compare/hooks/useTicksFollowCity';

/** Work that goes on whichever screen is open, for a signed-in user. Call each watching hook here. */
export function Watchers(): null {
  useTicksFollowCity();
  return null;
}
