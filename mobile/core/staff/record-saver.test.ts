import { ApiError } from '@/core/api/api-error';
import { createRecordSaver } from './record-saver';

/** Keeps keys as the server does, and loses as many replies as it is told to. */
function forgetfulServer(lostReplies: number) {
  const records: string[] = [];
  const keys = new Map<string, { id: number; draft: string }>();
  function reply() {
    if (lostReplies-- > 0) throw new ApiError('timeout');
  }
  const writes = {
    async add(draft: string, headers: { 'idempotency-key': string }) {
      const first = keys.get(headers['idempotency-key']);
      if (first && first.draft !== draft) {
        throw new ApiError('idempotency_conflict', 409, { id: String(first.id) });
      }
      if (!first) keys.set(headers['idempotency-key'], { id: records.push(draft) - 1, draft });
      reply();
    },
    async edit(id: string, draft: string) {
      records[Number(id)] = draft;
      reply();
    },
  };
  return { records, writes };
}

test.each([[['Борщ', 'Борщ']], [['Борщ', 'Уха']], [['Борщ', 'Уха', 'Борщ']]])(
  'tries %j, of which only the last is answered, leave one record',
  async (tries) => {
    const { records, writes } = forgetfulServer(tries.length - 1);
    const save = createRecordSaver();
    for (const draft of tries.slice(0, -1)) await expect(save(writes, draft)).rejects.toThrow();
    await save(writes, tries.at(-1)!);
    expect(records).toEqual([tries.at(-1)]);
  },
);

test('after a save that was answered, the next makes another record', async () => {
  const { records, writes } = forgetfulServer(0);
  const save = createRecordSaver();
  await save(writes, 'Борщ');
  await save(writes, 'Борщ');
  expect(records).toEqual(['Борщ', 'Борщ']);
});
