import { z } from 'zod';
import { idField, nameField, text } from '../input/fields';
import { pointsEntrySchema } from '../records/points';
import { userSchema } from '../records/user';
import { nothing, paged, pageOf, type Endpoint } from './endpoint';

export const devicePlatforms = ['ios', 'android'] as const;

export const profileChangesSchema = z.object({ name: nameField, cityId: idField }).partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const deviceSchema = z.object({ token: text(1, 500), platform: z.enum(devicePlatforms) });
export type Device = z.infer<typeof deviceSchema>;

export const accountEndpoints = {
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    response: userSchema,
  },
  editMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name or the city',
    access: 'user',
    body: profileChangesSchema,
    response: userSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account; returns the user as they last were',
    access: 'user',
    response: userSchema,
  },
  ledger: {
    method: 'GET',
    path: '/me/ledger',
    summary: 'Points entries, newest first',
    access: 'user',
    query: paged,
    response: pageOf(pointsEntrySchema),
  },
  registerDevice: {
    method: 'POST',
    path: '/me/devices',
    summary: 'Store a push token for as long as this session lasts',
    access: 'user',
    body: deviceSchema,
    response: nothing,
  },
} as const satisfies Record<string, Endpoint>;
