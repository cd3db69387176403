import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { recheckConnection } from '@/core/api/connection';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { errorMessage } from '../lib/errors';

/** The part of a query's result that a screen needs. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  /** Gives the skeleton the gutters that a `<Screen scroll={false}>` lacks. */
  padded?: boolean;
  children: (data: Data) => ReactNode;
}

const plainSkeleton = <Skeleton height={120} count={4} />;

/** Shows the data whenever there is any, however old; otherwise says why there is none. */
export function QueryState<Data>({
  query,
  skeleton = plainSkeleton,
  padded,
  children,
}: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  const online = useOnline();

  if (query.data !== undefined) return children(query.data);
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('errors:offline')}
        message={t('offlineHint')}
        action={{ label: t('retry'), onPress: recheckConnection }}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('loadFailed')}
        message={errorMessage(query.error)}
        action={{ label: t('retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return <View style={tw.style('shrink gap-4 overflow-hidden', padded && 'px-4')}>{skeleton}</View>;
}
