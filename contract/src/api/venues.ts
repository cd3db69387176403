import { z } from 'zod';
import { idField } from '../input/fields';
import { phoneField } from '../input/phone';
import { linkedOperatorSchema, venueDraftSchema, venueSchema } from '../records/venue';
import { byId, listOf, nothing, type Endpoint } from './endpoint';

export const venueEndpoints = {
  operatedVenues: {
    method: 'GET',
    path: '/operator/venues',
    summary: 'The venues that the caller operates',
    access: 'operator',
    response: listOf(venueSchema),
  },
  allVenues: {
    method: 'GET',
    path: '/admin/venues',
    summary: 'Every venue, inactive ones too, by name',
    access: 'admin',
    query: z.object({ cityId: idField.optional() }),
    response: listOf(venueSchema),
  },
  addVenue: {
    method: 'POST',
    path: '/admin/venues',
    summary: 'Create a venue',
    access: 'admin',
    body: venueDraftSchema,
    response: venueSchema,
    status: 201,
  },
  editVenue: {
    method: 'PATCH',
    path: '/admin/venues/:id',
    summary: 'Change a venue; `active: false` stops new orders',
    access: 'admin',
    params: byId,
    body: venueDraftSchema.partial(),
    response: venueSchema,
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
