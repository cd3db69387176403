import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { palette } from '@/constants/theme';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { Button } from './button';
import { Notice } from './notice';

/** The part of what `useInfiniteQuery` returns that a list needs. */
export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isError?: boolean;
  fetchNextPage: () => unknown;
}

/** Ends a list that is not whole yet, so that its last row is never taken for the last there is. */
export function MoreToCome({ paging }: { paging: Paging }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online) return <Notice message={t('restOffline')} />;
  if (paging.isFetchingNextPage) {
    return <ActivityIndicator color={palette.muted} aria-label={t('loading')} />;
  }
  const more = (): unknown => paging.fetchNextPage();
  return paging.isError ? (
    <Notice
      tone="warning"
      message={t('restFailed')}
      action={{ label: t('retry'), onPress: more }}
    />
  ) : (
    <Button label={t('showMore')} variant="secondary" size="small" onPress={more} />
  );
}
