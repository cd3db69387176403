import {
  DAY,
  nameField,
  optionalTypedNumber,
  percentField,
  promotionDraftSchema,
  refuse,
  roublesField,
  text,
  toIso,
  typedNumber,
  type PromotionListing,
  type PromotionDraft,
  type PromotionType,
} from '@yuzhny-stol/contract';
import { z } from 'zod';
import { promotionDay, dayPattern, promotionInstant, type StartOrEnd } from './promotion-days';

/** The form as typed. It keeps the fields of every type, so switching the type loses nothing. */
export interface TypedPromotion {
  type: PromotionType;
  title: string;
  value: string;
  giftDishId: string;
  minOrder: string;
  /** The first day. */
  startsAt: string;
  /** The last day. */
  endsAt: string;
}

const USUAL_DAYS = 14;

export function blankPromotion(now: number): TypedPromotion {
  return {
    type: 'percent',
    title: '',
    value: '',
    giftDishId: '',
    minOrder: '',
    startsAt: promotionDay('startsAt', toIso(now)),
    endsAt: promotionDay('startsAt', toIso(now + (USUAL_DAYS - 1) * DAY)),
  };
}

export function typedPromotion(stored: PromotionListing): TypedPromotion {
  return {
    type: stored.type,
    title: stored.title,
    value: String(stored.value ?? ''),
    giftDishId: stored.giftDishId ?? '',
    minOrder: stored.minOrder > 0 ? String(stored.minOrder) : '',
    startsAt: promotionDay('startsAt', stored.startsAt),
    endsAt: promotionDay('endsAt', stored.endsAt),
  };
}

export function promotionFormSchema(
  stored?: Pick<PromotionListing, StartOrEnd>,
): z.ZodType<PromotionDraft, TypedPromotion> {
  const dayField = (which: StartOrEnd): z.ZodType<string, string> =>
    z.string().transform((day, context) => {
      if (dayPattern.test(day)) return promotionInstant(which, day, stored?.[which]);
      return refuse(context, day === '' ? 'required' : 'invalid');
    });
  const unused = z.string().transform(() => null);
  const anyType = z.object({
    title: nameField,
    value: unused,
    giftDishId: unused,
    minOrder: optionalTypedNumber(roublesField).transform((amount) => amount ?? 0),
    startsAt: dayField('startsAt'),
    endsAt: dayField('endsAt'),
  });

  return z
    .discriminatedUnion('type', [
      anyType.extend({ type: z.literal('percent'), value: typedNumber(percentField, 'other') }),
      anyType.extend({ type: z.literal('free_delivery') }),
      anyType.extend({ type: z.literal('gift_dish'), giftDishId: text(1, Infinity) }),
    ])
    .transform((draft): PromotionDraft => draft)
    .pipe(promotionDraftSchema);
}
