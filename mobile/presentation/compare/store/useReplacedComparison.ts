import { createSessionStore } from '@/presentation/shared/store/create-session-store';
import type { ComparisonState } from './useComparison';

/** What the table held before a cart's dinner took its place, until Compare is left. */
export const useReplacedComparison = createSessionStore<{ before: ComparisonState | null }>({
  before: null,
});

export function forgetReplacedComparison(): void {
  useReplacedComparison.setState({ before: null });
}
