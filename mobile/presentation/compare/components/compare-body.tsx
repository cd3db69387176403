import type { VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { QueryState, type Loadable } from '@/presentation/shared/components/query-state';
import { AmountTable } from './amount-table';
import type { CompareMode } from './compare-toolbar';
import { DinnerTable } from './dinner-table';
import { TermsTable } from './terms-table';

interface CompareBodyProps {
  venues: readonly VenueColumn[];
  menus: Loadable<VenuePage[]>;
  mode: CompareMode;
}

export function CompareBody({ venues, menus, mode }: CompareBodyProps): ReactElement {
  if (mode === 'terms') return <TermsTable venues={venues} />;
  if (mode === 'amount') return <AmountTable venues={venues} />;
  return <QueryState query={menus}>{(pages) => <DinnerTable venues={pages} />}</QueryState>;
}
