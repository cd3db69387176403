import { phoneField, spellPhone, type LinkedOperator } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { linkOperator, unlinkOperator } from '@/core/admin/services/venues.service';
import { QueryState } from '@/presentation/shared/components/query-state';
import { PromptSheet } from '@/presentation/staff/components/prompt-sheet';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useConfirmedWrite } from '@/presentation/staff/hooks/useConfirmedWrite';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { ListRow } from '@/presentation/theme/components/list-row';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useOperators } from '../hooks/useAdministered';

function OperatorRow({ operator }: { operator: LinkedOperator }): ReactElement {
  const { t } = useTranslation('admin');
  const phone = spellPhone(operator.phone);
  const unlink = useConfirmedWrite({
    title: t('operators.unlinkTitle', { phone }),
    message: t('operators.unlinkMessage'),
    confirmLabel: t('operators.unlink'),
    write: () => unlinkOperator(operator),
  });
  return (
    <ListRow
      label={phone}
      hint={operator.name ?? t('operators.notRegistered')}
      trailing={
        <Button
          label={t('operators.unlink')}
          aria-label={`${t('operators.unlink')}: ${phone}`}
          variant="secondary"
          size="small"
          loading={unlink.isPending}
          onPress={unlink.ask}
        />
      }
    />
  );
}

export function VenueOperators({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <QueryState query={useOperators(venueId)} skeleton={<Skeleton height={72} />}>
      {(operators) =>
        operators.length > 0 ? (
          <Card rows>
            {operators.map((operator) => (
              <OperatorRow key={operator.userId} operator={operator} />
            ))}
          </Card>
        ) : (
          <EmptyState
            icon="people-outline"
            title={t('operators.emptyTitle')}
            message={t('operators.emptyMessage')}
          />
        )
      }
    </QueryState>
  );
}

export function LinkOperator({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation('admin');
  const sheet = useSheetFor();
  return (
    <>
      <WriteButton label={t('operators.link')} icon="add" onPress={() => sheet.show()} />
      <PromptSheet
        key={sheet.opening}
        {...sheet.controls}
        title={t('operators.new')}
        field={{
          label: t('operators.phone'),
          hint: t('operators.hint'),
          placeholder: '+7 900 000-00-00',
          inputMode: 'tel',
        }}
        rule={phoneField}
        submitLabel={t('operators.linkShort')}
        write={(phone) => linkOperator(venueId, phone)}
      />
    </>
  );
}
