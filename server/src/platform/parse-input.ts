import { toFieldProblem } from '@yuzhny-stol/contract';
import type { z } from 'zod';
import { invalidInput } from './refusal';

const MOST_PROBLEMS = 20;

/** `whole` names the value in a problem that belongs to none of its fields. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  whole: string,
): Output {
  const parsed = schema.safeParse(value, { reportInput: true });
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.slice(0, MOST_PROBLEMS).map(toFieldProblem);
  throw invalidInput(...problems.map((problem) => ({ ...problem, field: problem.field || whole })));
}
