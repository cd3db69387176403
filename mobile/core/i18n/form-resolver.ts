import { zodResolver } from '@hookform/resolvers/zod';
import { toFieldProblem, type FieldProblem } from '@yuzhny-stol/contract';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from './i18n';

/** Words a refusal the same way, whether the form found it or the server did. */
export function wordFieldProblem({ rule, limit }: Omit<FieldProblem, 'field'>): string {
  return i18n.t(rule, { ns: 'validation', count: limit ?? 0 });
}

/** The form holds the schema's input, as typed; its submit handler gets the parsed output. */
export function formResolver<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
): Resolver<Typed, unknown, Parsed> {
  return zodResolver(schema, { error: (issue) => wordFieldProblem(toFieldProblem(issue)) });
}
