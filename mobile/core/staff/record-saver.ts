import { hasErrorCode } from '@/core/api/api-error';
import { randomId } from '@/helpers/random-id';

export interface RecordWrites<Draft, Saved> {
  /** Of the record that the form edits. Without it, the form makes a new one. */
  id?: string;
  add: (draft: Draft, headers: { 'idempotency-key': string }) => Promise<Saved>;
  /** Sends the whole draft, so that what the form showed is what is stored. */
  edit: (id: string, draft: Draft) => Promise<Saved>;
}

export type RecordSaver = <Draft, Saved>(
  writes: RecordWrites<Draft, Saved>,
  draft: Draft,
) => Promise<Saved>;

/** Saves one form. However many replies are lost, it makes one record, with the last values sent. */
export function createRecordSaver(): RecordSaver {
  let key = randomId();
  let madeId: string | undefined;

  return async function save({ id = madeId, add, edit }, draft) {
    try {
      const saved = await (id ? edit(id, draft) : add(draft, { 'idempotency-key': key }));
      key = randomId();
      madeId = undefined;
      return saved;
    } catch (error) {
      if (id || !hasErrorCode(error, 'idempotency_conflict')) throw error;
      // An earlier try made the record, and the form has changed since.
      madeId = String(error.details.id);
      return save({ add, edit }, draft);
    }
  };
}
