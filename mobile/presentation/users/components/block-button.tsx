import { reasonField, type AdministeredUser } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { blockUser } from '@/core/users/services/users.service';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { PromptSheet } from '@/presentation/staff/components/prompt-sheet';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useConfirmedWrite } from '@/presentation/staff/hooks/useConfirmedWrite';

export function BlockButton({ user: { id, blocked } }: { user: AdministeredUser }): ReactElement {
  const { t } = useTranslation('users');
  const sheet = useSheetFor();
  const lifting = useConfirmedWrite({
    title: t('unblock.title'),
    message: t('unblock.message'),
    confirmLabel: t('unblock.confirm'),
    write: () => blockUser(id, { blocked: false }),
  });
  return (
    <>
      <WriteButton
        label={t(blocked ? 'unblock.confirm' : 'block.confirm')}
        variant="secondary"
        destructive={!blocked}
        loading={lifting.isPending}
        onPress={() => (blocked ? lifting.ask() : sheet.show())}
      />
      <PromptSheet
        key={sheet.opening}
        {...sheet.controls}
        title={t('block.title')}
        field={{ label: t('block.reason'), hint: t('block.hint'), multiline: true }}
        rule={reasonField}
        submitLabel={t('block.confirm')}
        write={(reason) => blockUser(id, { blocked: true, reason })}
      />
    </>
  );
}
