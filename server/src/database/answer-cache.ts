import { PreparedJson } from '../platform/prepared-json';
import { createCache, type Loaded } from './cache';
import type { Topic } from './change-feed';
import type { Context } from './context';

/** The key, the entry, and the compressed copy that most readers will ask for. */
const footprint = (json: Buffer): number => 600 + Math.ceil(json.length * 1.2);

/** A cache of whole answers, kept as the bytes that go on the wire. */
export function createAnswerCache<Value>(
  megabytes: number,
): (
  context: Context,
  topic: Topic,
  variant: string,
  build: (now: number) => Promise<Omit<Loaded<Value>, 'bytes'>>,
) => Promise<PreparedJson<Value>> {
  const cached = createCache<PreparedJson<Value>>(megabytes);
  return (context, topic, variant, build) =>
    cached(context, topic, variant, async (now) => {
      const { value, until } = await build(now);
      const json = new PreparedJson(value);
      return { value: json, bytes: footprint(json.bytes), until };
    });
}
