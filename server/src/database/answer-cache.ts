import pLimit from 'p-limit';
import { render, SharedAnswer, type EncodedAnswer } from '../platform/answers';
import type { Json } from '../platform/json-bytes';
import { createCache, type Budget } from './cache';
import type { Topic } from './change-feed';
import type { Context } from './context';

/** The key, the entry and the headers. */
const OVERHEAD_BYTES = 800;
/** The rest wait their turn, so that long lists neither pile up in memory nor hold up other calls. */
const RENDERS_AT_ONCE = 2;

type CachedAnswer<Value> = (
  context: Context,
  topic: Topic,
  variant: string,
  load: (now: number) => Promise<{ json: Json<Value>; until?: number }>,
) => SharedAnswer<Value>;

/** A cache of whole answers. It keeps only the encodings asked for, which is mostly the small one. */
export function createAnswerCache<Value>(budget?: Budget): CachedAnswer<Value> {
  const cached = createCache<EncodedAnswer>(budget);
  const inTurn = pLimit(RENDERS_AT_ONCE);
  return (context, topic, variant, load) =>
    new SharedAnswer((gzipped) =>
      cached(context, topic, `${variant}:${gzipped}`, async (now) => {
        const { json, until } = await load(now);
        const value = await inTurn(render, json, gzipped);
        return { value, bytes: OVERHEAD_BYTES + value.bytes.length, until };
      }),
    );
}
