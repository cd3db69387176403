import { useMutation } from '@tanstack/react-query';
import { MINUTE, toIso, type IncomingOrder } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { serverNow } from '@/core/api/server-clock';
import { showMoved } from '@/core/incoming/incoming-cache';
import { moveDueTime } from '@/core/incoming/services/incoming.service';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { AppText } from '@/presentation/theme/components/app-text';
import { ListRow } from '@/presentation/theme/components/list-row';
import { Sheet } from '@/presentation/theme/components/sheet';
import { showToast } from '@/presentation/theme/components/toast';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { dismissFailure, explainFailure } from '../store/useMoves';

const DELAYS = [10, 20, 30, 60];

export function LateSheet({
  order,
  ...sheet
}: SheetControls & { order: IncomingOrder }): ReactElement {
  const { t } = useTranslation('incoming', { keyPrefix: 'late' });
  const format = useFormat();
  // Fixed while the sheet is open, so that a second try after a lost reply sets the same time.
  const [from] = useState(() => Math.max(serverNow(), Date.parse(order.dueAt ?? order.createdAt)));
  const { mutate, isPending } = useMutation({
    mutationFn: (dueAt: number) => moveDueTime(order.id, toIso(dueAt)),
    onSuccess: async (moved, dueAt) => {
      await showMoved(moved);
      sheet.onClose();
      dismissFailure(order);
      showToast(t('done', { number: order.number, time: format.time(dueAt) }), { tone: 'success' });
    },
    onError: (error) => explainFailure(error, order),
  });

  return (
    <Sheet {...sheet} title={t('title', { number: order.number })}>
      <AppText variant="detail" tone="muted">
        {t('hint')}
      </AppText>
      <View>
        {DELAYS.map((minutes) => (
          <ListRow
            key={minutes}
            label={`+${format.minutes(minutes)}`}
            value={format.dayAndTime(from + minutes * MINUTE)}
            disabled={isPending}
            onPress={() => mutate(from + minutes * MINUTE)}
          />
        ))}
      </View>
    </Sheet>
  );
}
