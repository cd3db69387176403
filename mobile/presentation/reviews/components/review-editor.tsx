import { countCodePoints, limits, visibleText, type Order } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlockedNotice } from '@/presentation/auth/components/blocked-notice';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { FieldNote } from '@/presentation/theme/components/field-note';
import { FormField } from '@/presentation/theme/components/form-field';
import { Notice } from '@/presentation/theme/components/notice';
import { StarsInput } from '@/presentation/theme/components/stars';
import { Screen } from '@/presentation/theme/layout/screen';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useReviewForm } from '../hooks/useReviewForm';
import type { TypedReview } from '../store/useReviewDrafts';

const verdicts = ['awful', 'poor', 'fine', 'good', 'excellent'] as const;

function StarsField({ control }: { control: Control<TypedReview> }): ReactElement {
  const { t } = useTranslation('reviews', { keyPrefix: 'editor' });
  const { field, fieldState } = useController({ control, name: 'stars' });
  const verdict = verdicts[field.value - 1];
  return (
    <View style={tw`items-center gap-1 pt-2`}>
      <AppText variant="subheading">{t(verdict ? `verdict.${verdict}` : 'question')}</AppText>
      <StarsInput label={t('stars')} value={field.value} onChange={field.onChange} />
      <FieldNote error={fieldState.error && t('starsRequired')} />
    </View>
  );
}

function TextField({ control }: { control: Control<TypedReview> }): ReactElement {
  const { t } = useTranslation('reviews', { keyPrefix: 'editor' });
  const { reviewMin: min, reviewMax: max } = limits;
  const length = countCodePoints(visibleText(useWatch({ control, name: 'text' })));
  return (
    <View style={tw`gap-1.5`}>
      {/* No maxLength: it counts an emoji twice, and would cut pasted text without a word. */}
      <FormField
        control={control}
        name="text"
        label={t('text')}
        placeholder={t('placeholder')}
        multiline
        numberOfLines={6}
      />
      <AppText variant="small" tone={length > max ? 'danger' : 'muted'}>
        {t(length < min ? 'counterBelowMin' : 'counter', { length, min, max })}
      </AppText>
    </View>
  );
}

export function ReviewEditor({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['reviews', 'errors']);
  const { form, publish, publishing, error } = useReviewForm(order);
  const online = useOnline();
  const { blocked } = useMe();
  return (
    <Screen
      back
      title={t('editor.title')}
      subtitle={order.venue.name}
      footer={
        <>
          {online ? (
            error && !blocked && <Notice tone="danger" message={errorMessage(error)} />
          ) : (
            <Notice tone="warning" title={t('errors:offline')} message={t('editor.draftKept')} />
          )}
          <Button
            label={t('editor.publish')}
            size="large"
            disabled={!online || blocked}
            loading={publishing}
            onPress={publish}
          />
        </>
      }
    >
      <BlockedNotice />
      <StarsField control={form.control} />
      <TextField control={form.control} />
      <AppText variant="detail" tone="muted">
        {t('editor.publicNote')}
      </AppText>
    </Screen>
  );
}
