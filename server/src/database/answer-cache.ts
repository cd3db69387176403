import { render, SharedAnswer, type Rendition } from '../platform/answers';
import type { JsonBytes } from '../platform/json-bytes';
import { createCache } from './cache';
import type { Topic } from './change-feed';
import type { Context } from './context';

/** The key, the entry and the headers. */
const OVERHEAD_BYTES = 800;

type CachedAnswer<Value> = (
  context: Context,
  topic: Topic,
  variant: string,
  build: (now: number) => Promise<{ json: JsonBytes<Value>; until?: number }>,
) => SharedAnswer<Value>;

/** A cache of whole answers. It keeps only the encodings asked for, which is mostly the small one. */
export function createAnswerCache<Value>(): CachedAnswer<Value> {
  const cached = createCache<Rendition>();
  return (context, topic, variant, build) =>
    new SharedAnswer((gzipped) =>
      cached(context, topic, `${variant}:${gzipped}`, async (now) => {
        const { json, until } = await build(now);
        const value = render(json, gzipped);
        return { value, bytes: OVERHEAD_BYTES + value.bytes.length, until };
      }),
    );
}
