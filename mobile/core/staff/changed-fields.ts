/** What an edit sends, so that it cannot undo what a colleague changed in another field meanwhile. */
export function changedFields<Draft extends object>(before: Draft, after: Draft): Partial<Draft> {
  return Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Draft]),
    ),
  ) as Partial<Draft>;
}
