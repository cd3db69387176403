import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportReview } from '@/core/reviews/services/reviews.service';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { Sheet } from '@/presentation/theme/components/sheet';
import { showToast } from '@/presentation/theme/components/toast';
import { tw } from '@/presentation/theme/lib/tailwind';

const grounds = ['insult', 'personalData', 'advertising', 'other'] as const;

interface ReportSheetProps extends SheetControls {
  reviewId: string;
}

export function ReportSheet({ reviewId, ...sheet }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('reviews');
  const [reason, setReason] = useState<string>();
  const report = useMutation({
    mutationFn: (chosen: string) => reportReview(reviewId, chosen),
    onSuccess: () => {
      sheet.onClose();
      showToast(t('report.sent'), { tone: 'success', detail: t('report.next') });
    },
  });

  return (
    <Sheet
      {...sheet}
      title={t('report.title')}
      footer={
        <Button
          label={t('report.send')}
          disabled={!reason}
          loading={report.isPending}
          onPress={() => reason && report.mutate(reason)}
          style={tw`flex-1`}
        />
      }
    >
      {report.error && <Notice tone="danger" message={errorMessage(report.error)} />}
      <AppText variant="detail" tone="muted">
        {t('report.rule')}
      </AppText>
      <View role="radiogroup" aria-label={t('report.reason')}>
        {grounds.map((ground) => {
          const label = t(`report.ground.${ground}`);
          return (
            <OptionRow
              key={ground}
              label={label}
              selected={label === reason}
              onPress={() => setReason(label)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
