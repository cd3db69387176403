import type { Passkey } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { confirm } from '@/presentation/theme/components/confirm-dialog';
import { ListRow } from '@/presentation/theme/components/list-row';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { usePasskeys, useRemovePasskey } from '../hooks/usePasskeys';

function PasskeyRow({ id, createdAt, lastUsedAt }: Passkey): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'passkey' });
  const format = useFormat();
  const remove = useRemovePasskey();
  const when = format.dayAndTime(createdAt);

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('removal.title'),
      message: t('removal.message', { when }),
      confirmLabel: t('removal.confirm'),
      destructive: true,
    });
    if (agreed) remove.mutate(id);
  }

  return (
    <ListRow
      icon="key-outline"
      label={t('addedAt', { when })}
      hint={lastUsedAt ? t('usedAt', { when: format.dayAndTime(lastUsedAt) }) : t('neverUsed')}
      trailing={
        <RoundButton
          icon="trash-outline"
          label={t('removal.start', { when })}
          destructive
          disabled={remove.isPending}
          onPress={askToRemove}
        />
      }
    />
  );
}

/** Listed on any device, since the one that holds a passkey may be the one that is lost. */
export function PasskeyRows(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <QueryState query={usePasskeys()} skeleton={<Skeleton height={52} />}>
      {(passkeys) =>
        passkeys.length === 0 ? (
          <AppText variant="detail" tone="muted">
            {t('passkey.none')}
          </AppText>
        ) : (
          passkeys.map((passkey) => <PasskeyRow key={passkey.id} {...passkey} />)
        )
      }
    </QueryState>
  );
}
