import { onlineManager } from '@tanstack/react-query';
import type { SignedIn } from '@yuzhny-stol/contract';
import { queryClient } from '@/core/query/query-client';

afterEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
});

/** What `beginSession` takes. */
export function signedInAs(id: string): SignedIn {
  return {
    accessToken: `${id}-access`,
    refreshToken: `${id}-refresh`,
    user: {
      id,
      phone: '+79000000001',
      name: id,
      role: 'customer',
      cityId: 'city',
      pointsBalance: 1000,
      operatedVenueIds: [],
      blocked: false,
      blockReason: null,
      createdAt: '2027-01-01T00:00:00.000Z',
    },
  };
}
