/** Serialised JSON. `holds` is never set: it ties the bytes to the type that they stand for. */
export type JsonBytes<Value> = Buffer & { readonly holds?: Value };

export function jsonBytes<Value>(value: Value): JsonBytes<Value> {
  return Buffer.from(JSON.stringify(value));
}

const LIST_START = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');

/** What follows an object's own fields to add these, closing brace included. */
function continuation(fields: object): string {
  const json = JSON.stringify(fields);
  return json === '{}' ? '}' : `,${json.slice(1)}`;
}

/**
 * `{items, ...rest}`, where each item is a serialised object with a few more fields.
 * Encoding Russian text is most of the cost of a long list, and this way it is done once.
 */
export function joinJsonList<Ready extends object, More extends object, Rest extends object>(
  items: readonly { ready: JsonBytes<Ready>; more?: More }[],
  rest: Rest,
): JsonBytes<{ items: (Ready & More)[] } & Rest> {
  const parts: Buffer[] = [LIST_START];
  for (const { ready, more } of items) {
    if (parts.length > 1) parts.push(COMMA);
    if (more) parts.push(ready.subarray(0, -1), Buffer.from(continuation(more)));
    else parts.push(ready);
  }
  parts.push(Buffer.from(`]${continuation(rest)}`));
  return Buffer.concat(parts);
}
