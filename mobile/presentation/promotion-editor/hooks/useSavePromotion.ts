import type { UseMutationResult } from '@tanstack/react-query';
import type { PromotionDraft, PromotionListing } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';
import {
  addPromotion,
  editPromotion,
  fetchPromotionPreview,
} from '@/core/promotion-editor/services/promotion-editor.service';
import { changedFields } from '@/core/staff/changed-fields';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { useWarningText } from './useWarningText';

/** Asks before saving an offer that can never win. The result is null if the operator declines. */
export function useSavePromotion(
  venueId: string,
  stored?: PromotionListing,
): UseMutationResult<PromotionListing | null, Error, PromotionDraft> {
  const { t } = useTranslation('promotionEditor');
  const wordWarning = useWarningText();

  return useStaffWrite(async (draft: PromotionDraft) => {
    const { warning } = await fetchPromotionPreview({ venueId, draft, replaces: stored?.id });
    const answers = { confirmLabel: t('warning.saveAnyway'), cancelLabel: t('warning.back') };
    if (warning && !(await confirm({ ...wordWarning(warning), ...answers }))) return null;
    return stored
      ? editPromotion(stored.id, changedFields<PromotionDraft>(stored, { ...draft, active: true }))
      : addPromotion(venueId, draft);
  });
}
