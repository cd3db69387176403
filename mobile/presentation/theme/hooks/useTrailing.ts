import { useEffect, useState } from 'react';
import { afterPaint } from '../lib/after-paint';

/** The value a frame later, so that a typed letter or a tapped chip paints before what it changes. */
export function useTrailing<Value extends string | number | null | undefined>(value: Value): Value {
  const [trailing, setTrailing] = useState(value);
  useEffect(() => afterPaint(() => setTrailing(value)), [value]);
  return trailing;
}
