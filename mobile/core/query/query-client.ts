import { QueryClient } from '@tanstack/react-query';
import { SECOND } from '@yuzhny-stol/contract';
import { hasErrorCode } from '@/core/api/api-error';
import { answerUpgrades } from './answer-upgrades';
import { queryKeys } from './query-keys';
import { persisted, saveQueries } from './saved-queries';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15 * SECOND,
      refetchOnReconnect: 'always',
      // After a timeout the user has waited long enough, and is offered a retry instead.
      retry: (failures, error) =>
        failures < 2 && hasErrorCode(error, 'offline', 'internal', 'unavailable'),
    },
    // By default a mutation would be held while offline and sent later, unprompted.
    mutations: { networkMode: 'always' },
  },
});

// Sign-in stores the user before any screen has asked for it.
queryClient.setQueryDefaults(queryKeys.me, persisted);

export const savedQueries = saveQueries(queryClient, {
  upgrades: answerUpgrades,
  // Android reads at most 2 MB in one value, and a character takes up to three bytes.
  partLength: 500_000,
  // All of it is parsed at start. A catalogue of 2,000 venues takes 2.3 million.
  entryLimit: 4_000_000,
  totalLimit: 8_000_000,
});
