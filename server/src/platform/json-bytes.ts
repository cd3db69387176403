/** Serialised JSON. `holds` is never set: it ties the bytes to the type that they stand for. */
export type JsonBytes<Value> = Buffer & { readonly holds?: Value };

/** Serialised JSON, in pieces that follow one another. */
export type JsonPieces<Value> = Generator<JsonBytes<Value>>;

export type Json<Value> = JsonBytes<Value> | JsonPieces<Value>;

export function jsonBytes<Value>(value: Value): JsonBytes<Value> {
  return Buffer.from(JSON.stringify(value));
}

/**
 * A serialised object, and a few more fields for it. Encoding Russian text is most of the cost of
 * a long list, and this way it is done once.
 */
interface ListItem<Ready, More> {
  ready: JsonBytes<Ready>;
  more?: More;
}

const LIST_START = '{"items":[';
/** Small enough to be made and compressed between other calls, and soon forgotten. */
const ITEMS_IN_A_PIECE = 64;

/** What follows an object's own fields to add these, closing brace included. */
function continuation(fields: object | undefined): string {
  const json = fields ? JSON.stringify(fields) : '{}';
  return json === '{}' ? '}' : `,${json.slice(1)}`;
}

function joinItems(start: string, items: readonly ListItem<object, object>[], end: string): Buffer {
  const parts = items.map(({ ready, more }, index) => ({
    ready,
    after: continuation(more) + (index < items.length - 1 ? ',' : ''),
  }));
  const json = Buffer.allocUnsafe(
    parts.reduce(
      (size, { ready, after }) => size + ready.length - 1 + Buffer.byteLength(after),
      Buffer.byteLength(start + end),
    ),
  );
  let at = json.write(start);
  for (const { ready, after } of parts) {
    json.set(ready, at);
    // What comes after is written over the closing brace.
    at += ready.length - 1;
    at += json.write(after, at);
  }
  json.write(end, at);
  return json;
}

/** `{items, ...rest}`, for a short list. */
export function listJson<Ready extends object, More extends object, Rest extends object>(
  items: readonly ListItem<Ready, More>[],
  rest: Rest,
): JsonBytes<{ items: (Ready & More)[] } & Rest> {
  return joinItems(LIST_START, items, `]${continuation(rest)}`);
}

/** `{items, ...rest}`, for a list of any length. Each piece is made when it is asked for. */
export function* listJsonPieces<Ready extends object, More extends object, Rest extends object>(
  items: readonly ListItem<Ready, More>[],
  rest: Rest,
): JsonPieces<{ items: (Ready & More)[] } & Rest> {
  yield Buffer.from(LIST_START);
  for (let from = 0; from < items.length; from += ITEMS_IN_A_PIECE) {
    yield joinItems(from > 0 ? ',' : '', items.slice(from, from + ITEMS_IN_A_PIECE), '');
  }
  yield Buffer.from(`]${continuation(rest)}`);
}
