import type { UseMutationResult } from '@tanstack/react-query';
import type { PromotionDraft, PromotionListing } from '@yuzhny-stol/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/core/api/api-error';
import {
  addPromotion,
  editPromotion,
  fetchPromotionPreview,
} from '@/core/promotion-editor/services/promotion-editor.service';
import { createRecordSaver, type RecordWrites } from '@/core/staff/record-saver';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { useWarningText } from './useWarningText';

type Writes = RecordWrites<PromotionDraft, PromotionListing>;

interface PromotionSaver {
  /** Its result is null if the operator declines to save. */
  write: UseMutationResult<PromotionListing | null, Error, PromotionDraft>;
  /** A reply was lost, so the draft may be stored already, and be taken for its own rival. */
  mayBeStored: boolean;
}

/** Asks before saving an offer that can never win. */
export function useSavePromotion(venueId: string, stored?: PromotionListing): PromotionSaver {
  const { t } = useTranslation('promotionEditor');
  const wordWarning = useWarningText();
  const [saveRecord] = useState(createRecordSaver);
  const [mayBeStored, setMayBeStored] = useState(false);

  async function isWanted(draft: PromotionDraft): Promise<boolean> {
    const { warning } = await fetchPromotionPreview({ venueId, draft, replaces: stored?.id });
    const answers = { confirmLabel: t('warning.saveAnyway'), cancelLabel: t('warning.back') };
    return !warning || confirm({ ...wordWarning(warning), ...answers });
  }

  const add: Writes['add'] = (draft, headers) =>
    addPromotion(venueId, draft, headers).catch((error: unknown) => {
      if (!hasErrorCode(error, 'invalid_input')) setMayBeStored(true);
      throw error;
    });

  const write = useStaffWrite(async (draft: PromotionDraft) => {
    if (!mayBeStored && !(await isWanted(draft))) return null;
    // Only a form that says so resumes a promotion. One that a colleague ended meanwhile stays ended.
    const resumed = stored?.active === false ? { ...draft, active: true } : draft;
    return saveRecord({ id: stored?.id, add, edit: editPromotion }, resumed);
  });
  return { write, mayBeStored };
}
