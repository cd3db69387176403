import { z } from 'zod';

export const fieldRules = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_big',
  'too_few',
  'too_many',
  'not_a_number',
  'not_whole',
  'kopecks',
  'stray_space',
  'phone',
  'not_mobile',
  'phone_short',
  'time_of_day',
  'ogrn',
  'inn',
  'control_characters',
  'ends_before_start',
  'other_venue',
] as const;
export type FieldRule = (typeof fieldRules)[number];

/** Why one field was refused, in a form that each side words in its own language. */
export const fieldProblemSchema = z.object({
  field: z.string(),
  rule: z.enum(fieldRules),
  limit: z.number().optional(),
});
export type FieldProblem = z.infer<typeof fieldProblemSchema>;

const wording: Record<FieldRule, (limit?: number) => string> = {
  required: () => 'is required',
  invalid: () => 'is not valid',
  too_short: (limit) => `must have at least ${limit} characters`,
  too_long: (limit) => `must have at most ${limit} characters`,
  too_small: (limit) => `must be at least ${limit}`,
  too_big: (limit) => `must be at most ${limit}`,
  too_few: (limit) => `must have at least ${limit} items`,
  too_many: (limit) => `must have at most ${limit} items`,
  not_a_number: () => 'must be a number',
  not_whole: () => 'must be a whole number',
  kopecks: () => 'must be whole roubles, without kopecks',
  stray_space: () => 'has a space that parts no thousands',
  phone: () => 'must be +7 and 10 digits',
  phone_short: () => 'lacks a digit',
  not_mobile: () => 'must be a Russian mobile number',
  time_of_day: () => 'must be a time of day',
  ogrn: () => 'must have 13 or 15 digits',
  inn: () => 'must have 10 or 12 digits',
  control_characters: () => 'must not contain control characters',
  ends_before_start: () => 'must be later than the start',
  other_venue: () => 'must belong to this venue',
};

export function wordProblem({ field, rule, limit }: FieldProblem): string {
  return `${field} ${wording[rule](limit)}`;
}

/** Refuses the value from inside a zod refinement or transform. */
export function refuse(
  context: z.RefinementCtx,
  rule: FieldRule,
  { limit, field }: { limit?: number; field?: string } = {},
): never {
  context.addIssue({ code: 'custom', params: { rule, limit }, path: field ? [field] : [] });
  return z.NEVER;
}

/** Takes a finished issue (parse with `reportInput`) or the raw one that an error map receives. */
export function toFieldProblem(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): FieldProblem {
  const field = (issue.path ?? []).map(String).join('.');
  switch (issue.code) {
    case 'custom':
      return { field, rule: 'invalid', ...issue.params };
    case 'too_small':
      return {
        field,
        rule:
          issue.origin === 'array'
            ? 'too_few'
            : issue.origin === 'string'
              ? 'too_short'
              : 'too_small',
        limit: Number(issue.minimum),
      };
    case 'too_big':
      return {
        field,
        rule:
          issue.origin === 'array'
            ? 'too_many'
            : issue.origin === 'string'
              ? 'too_long'
              : 'too_big',
        limit: Number(issue.maximum),
      };
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return { field, rule: 'required' };
      if (issue.expected === 'int') return { field, rule: 'not_whole' };
      return { field, rule: issue.expected === 'number' ? 'not_a_number' : 'invalid' };
    default:
      return { field, rule: issue.input === undefined ? 'required' : 'invalid' };
  }
}
