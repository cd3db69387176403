import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createRecordSaver, type RecordWrites } from '@/core/staff/record-saver';
import { useStaffWrite } from './useStaffWrite';

/** A form's Save, for a new record or a stored one. It is safe to tap again after a lost reply. */
export function useSaveRecord<Draft, Saved>(
  writes: RecordWrites<Draft, Saved>,
): UseMutationResult<Saved, Error, Draft> {
  const [save] = useState(createRecordSaver);
  return useStaffWrite((draft: Draft) => save(writes, draft));
}
