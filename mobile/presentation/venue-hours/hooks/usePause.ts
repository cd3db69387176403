import type { UseMutationResult } from '@tanstack/react-query';
import { toIso, type StaffVenue } from '@yuzhny-stol/contract';
import { changeSchedule } from '@/core/staff/services/operated-venues.service';
import { showError } from '@/presentation/shared/lib/errors';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';

interface Pause {
  venueId: string;
  /** Null resumes the venue. */
  until: number | null;
}

export function usePause(): UseMutationResult<StaffVenue, Error, Pause> {
  return useStaffWrite(({ venueId, until }: Pause) =>
    changeSchedule(venueId, { pausedUntil: until === null ? null : toIso(until) }).catch(
      (error) => {
        showError(error);
        throw error;
      },
    ),
  );
}
