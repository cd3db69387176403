import { reasonField, type IncomingOrder } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { formResolver } from '@/core/i18n/form-resolver';
import { Button } from '@/presentation/theme/components/button';
import { Chip } from '@/presentation/theme/components/chip';
import { FormField } from '@/presentation/theme/components/form-field';
import { Sheet } from '@/presentation/theme/components/sheet';
import { tw } from '@/presentation/theme/lib/tailwind';
import { sendMove, useMoves } from '../store/useMoves';

const rejectionSchema = z.object({ reason: reasonField });
const quickReasons = ['soldOut', 'busy', 'tooFar', 'noCourier', 'closing'] as const;

interface RejectSheetProps {
  order: IncomingOrder;
  open: boolean;
  onClose: () => void;
}

/** Give it the order's id as its key: what was typed then stays with that order. */
export function RejectSheet({ order, open, onClose }: RejectSheetProps): ReactElement {
  const { t } = useTranslation('incoming', { keyPrefix: 'reject' });
  const moving = useMoves(({ stages }) => stages[order.id] === 'sending');
  const form = useForm({ resolver: formResolver(rejectionSchema), defaultValues: { reason: '' } });
  const typed = useWatch({ control: form.control, name: 'reason' });
  const submit = form.handleSubmit(({ reason }) => sendMove(order, { status: 'rejected', reason }));

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('title', { number: order.number })}
      footer={
        <Button
          label={t('confirm')}
          size="large"
          destructive
          loading={moving}
          style={tw`flex-1`}
          onPress={() => submit()}
        />
      }
    >
      <View role="group" aria-label={t('quickReasons')} style={tw`flex-row flex-wrap gap-x-2`}>
        {quickReasons.map((key) => {
          const reason = t(`quick.${key}`);
          return (
            <Chip
              key={key}
              label={reason}
              selected={typed === reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          );
        })}
      </View>
      <FormField
        control={form.control}
        name="reason"
        label={t('reason')}
        placeholder={t('placeholder')}
        hint={t('hint')}
        multiline
      />
    </Sheet>
  );
}
