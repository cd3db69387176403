import { startTransition, useOptimistic } from 'react';

function framePainted(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** For a control whose choice redraws a list: the control paints first, and the list follows. */
export function useQuickChoice<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [shown: Value, choose: (value: Value) => void] {
  const [shown, show] = useOptimistic(value);
  function choose(chosen: Value): void {
    startTransition(async () => {
      show(chosen);
      await framePainted();
      // After the await this is no transition, so the list is drawn in one go and not in slices.
      onChange(chosen);
    });
  }
  return [shown, choose];
}
