import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { ApiError } from '@/core/api/api-error';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useChunk } from '@/presentation/theme/lib/chunk';
import { Screen } from '@/presentation/theme/layout/screen';
import { staffCode } from '../lib/staff-code';
import type * as screens from '../screens';

function Downloading(): ReactElement {
  const failed = useStore(staffCode.state, (state) => state.failed);
  const error = failed ? new ApiError('unavailable') : null;
  return (
    <Screen>
      <QueryState query={{ data: undefined, error, isFetching: false, refetch: staffCode.load }}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

/** One of the staff's screens or parts, whose code is fetched when the first of them is shown. */
export function staffOnly(
  name: keyof typeof screens,
  meanwhile: ReactNode = <Downloading />,
): ComponentType {
  return function StaffOnly() {
    const Part = useChunk(staffCode)?.[name];
    return Part ? <Part /> : meanwhile;
  };
}
