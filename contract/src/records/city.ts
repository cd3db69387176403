import { z } from 'zod';
import { nameField } from '../input/fields';
import { id } from './shared';

export const regions = ['rostov', 'krasnodar', 'stavropol'] as const;
export type Region = (typeof regions)[number];

export const citySchema = z.object({
  id,
  name: z.string(),
  region: z.enum(regions),
  active: z.boolean(),
});
export type City = z.infer<typeof citySchema>;

export const cityDraftSchema = z.object({
  name: nameField,
  region: z.enum(regions),
  active: z.boolean().optional(),
});
export type CityDraft = z.infer<typeof cityDraftSchema>;
