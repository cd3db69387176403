import {
  limits,
  promotionPhase,
  type PromotionListing,
  type VenuePage,
} from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/core/api/api-error';
import { serverNow } from '@/core/api/server-clock';
import { formResolver } from '@/core/i18n/form-resolver';
import {
  blankPromotion,
  promotionFormSchema,
  typedPromotion,
} from '@/core/promotion-editor/promotion-form';
import { useLeaveGuard } from '@/presentation/shared/hooks/useLeaveGuard';
import { showFieldProblems } from '@/presentation/shared/lib/errors';
import { SaveBar } from '@/presentation/staff/components/save-bar';
import { Notice } from '@/presentation/theme/components/notice';
import { showToast } from '@/presentation/theme/components/toast';
import { Screen } from '@/presentation/theme/layout/screen';
import { useSavePromotion } from '../hooks/useSavePromotion';
import { useShownPhase } from '../store/useShownPhase';
import { DraftPreview } from './draft-preview';
import { PromotionFields } from './promotion-fields';

interface PromotionEditorProps {
  venue: VenuePage;
  /** As it was when the editor opened. Without it, the editor creates a promotion. */
  stored?: PromotionListing;
}

export function PromotionEditor({ venue, stored }: PromotionEditorProps): ReactElement {
  const { t } = useTranslation(['promotionEditor', 'common']);
  const form = useForm({
    resolver: formResolver(promotionFormSchema(stored)),
    defaultValues: stored ? typedPromotion(stored) : blankPromotion(serverNow()),
  });
  const { control } = form;
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const { write, mayBeStored } = useSavePromotion(venue.id, stored);

  const isFull = write.error instanceof ApiError && write.error.problems[0]?.field === 'promotions';

  const save = form.handleSubmit((draft) =>
    write.mutate(draft, {
      onSuccess: (saved) => {
        if (!saved) return;
        useShownPhase.setState({ phase: promotionPhase(saved, serverNow()) });
        showToast(t('common:saved'), { tone: 'success', detail: saved.title });
        leave();
      },
      onError: (error) => showFieldProblems(form, error),
    }),
  );

  return (
    <Screen
      title={t(stored ? 'form.edit' : 'form.new')}
      subtitle={venue.name}
      back
      footer={
        <>
          {isFull && (
            <Notice tone="danger" message={t('full', { limit: limits.promotionsPerVenue })} />
          )}
          <SaveBar
            control={control}
            write={isFull ? { ...write, error: null } : write}
            onSave={save}
          />
        </>
      }
    >
      {stored?.active === false && <Notice message={t('form.resumes')} />}
      <PromotionFields control={control} venue={venue} stored={stored} />
      <DraftPreview
        control={control}
        venue={venue}
        stored={stored}
        warns={!mayBeStored && !write.isPending && !write.data}
      />
    </Screen>
  );
}
