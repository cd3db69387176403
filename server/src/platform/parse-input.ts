import { toFieldProblem, wordProblem } from '@yuzhny-stol/contract';
import type { z } from 'zod';
import { Refusal } from './refusal';

const MOST_PROBLEMS = 20;

/** `whole` names the value in a problem that belongs to none of its fields. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  whole: string,
): Output {
  const parsed = schema.safeParse(value, { reportInput: true });
  if (parsed.success) return parsed.data;
  const refused = parsed.error.issues.slice(0, MOST_PROBLEMS).map((issue) => {
    const problem = toFieldProblem(issue);
    problem.field ||= whole;
    // "Is not valid" names no cause. Zod's own words say what it expected.
    const cause = problem.rule === 'invalid' ? ` (${issue.message})` : '';
    return { problem, words: wordProblem(problem) + cause };
  });
  throw new Refusal('invalid_input', refused.map(({ words }) => words).join('; '), {
    problems: refused.map(({ problem }) => problem),
  });
}
