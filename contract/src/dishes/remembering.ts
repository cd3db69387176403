const MOST_REMEMBERED = 5000;

/** Menus repeat their words, categories and names endlessly. When it is full, it starts again. */
export function remembering<Value>(work: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(text, (value = work(text)));
    }
    return value;
  };
}
