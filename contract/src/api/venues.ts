import { z } from 'zod';
import { idField, line } from '../input/fields';
import { limits } from '../input/limits';
import { phoneField } from '../input/phone';
import {
  linkedOperatorSchema,
  scheduleChangeSchema,
  venueDraftSchema,
  staffVenueSchema,
} from '../records/venue';
import { byId, listOf, nothing, paged, pageOf, retryable, type Endpoint } from './endpoint';

export const venueEndpoints = {
  operatedVenues: {
    method: 'GET',
    path: '/operator/venues',
    summary: 'The venues that the caller operates',
    access: 'operator',
    response: listOf(staffVenueSchema),
  },
  changeSchedule: {
    method: 'PATCH',
    path: '/operator/venues/:id',
    summary: 'Pause or resume a venue, or change its hours, closed dates or delivery time',
    access: 'operator',
    params: byId,
    body: scheduleChangeSchema,
    response: staffVenueSchema,
  },
  allVenues: {
    method: 'GET',
    path: '/admin/venues',
    summary: 'Every venue, inactive ones too, by name. `q` searches its name and its city',
    access: 'admin',
    query: paged.extend({ cityId: idField.optional(), q: line(0, limits.name).optional() }),
    response: pageOf(staffVenueSchema),
  },
  administeredVenue: {
    method: 'GET',
    path: '/admin/venues/:id',
    summary: 'One venue, also an inactive one',
    access: 'admin',
    params: byId,
    response: staffVenueSchema,
  },
  addVenue: {
    method: 'POST',
    path: '/admin/venues',
    summary: 'Create a venue',
    access: 'admin',
    headers: retryable,
    body: venueDraftSchema,
    response: staffVenueSchema,
    status: 201,
  },
  editVenue: {
    method: 'PATCH',
    path: '/admin/venues/:id',
    summary: 'Change a venue; `active: false` stops new orders',
    access: 'admin',
    params: byId,
    body: venueDraftSchema.partial(),
    response: staffVenueSchema,
  },
  venueOperators: {
    method: 'GET',
    path: '/admin/venues/:id/operators',
    summary: "A venue's operators",
    access: 'admin',
    params: byId,
    response: listOf(linkedOperatorSchema),
  },
  linkOperator: {
    method: 'POST',
    path: '/admin/venues/:id/operators',
    summary: 'Make a phone an operator of the venue, whether or not it has registered',
    access: 'admin',
    params: byId,
    headers: retryable,
    body: z.object({ phone: phoneField }),
    response: linkedOperatorSchema,
    status: 201,
  },
  unlinkOperator: {
    method: 'DELETE',
    path: '/admin/venues/:id/operators/:userId',
    summary: "Take away an operator's rights to the venue, at once",
    access: 'admin',
    params: byId.extend({ userId: idField }),
    response: nothing,
  },
} as const satisfies Record<string, Endpoint>;
