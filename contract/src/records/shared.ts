import { z } from 'zod';

export const id = z.guid();
export const instant = z.iso.datetime();
export const count = z.int().nonnegative();
export const roubles = z.int().nonnegative();
/** A path on this server. `?size=small` asks for the version that lists show. */
export const pictureUrl = z.string().nullable();
