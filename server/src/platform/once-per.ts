/** Makes a value the first time that an owner needs it, and keeps it as long as the owner lives. */
export function oncePer<Owner extends object, Value>(
  create: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return (owner) => {
    const known = values.get(owner);
    if (known !== undefined) return known;
    const value = create(owner);
    values.set(owner, value);
    return value;
  };
}
