import { useState } from 'react';
import { afterPaint } from '../lib/after-paint';

/** For a control whose choice redraws a list: the control paints first, and the list follows. */
export function useQuickChoice<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [shown: Value, choose: (value: Value) => void] {
  const [pending, setPending] = useState<{ chosen: Value }>();
  function choose(chosen: Value): void {
    setPending({ chosen });
    afterPaint(() => {
      onChange(chosen);
      setPending(undefined);
    });
  }
  return [pending ? pending.chosen : value, choose];
}
