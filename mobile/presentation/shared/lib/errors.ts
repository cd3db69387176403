import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from '@/core/api/api-error';
import { wordFieldProblem } from '@/core/i18n/form-resolver';
import { i18n } from '@/core/i18n/i18n';
import { showToast } from '@/presentation/theme/components/toast';

export function wordWait(seconds: number): string {
  return seconds < 60
    ? i18n.t('seconds', { count: seconds })
    : i18n.t('format.minutes', { amount: Math.ceil(seconds / 60) });
}

/** What went wrong and what to do about it, in the user's language. */
export function errorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('internal', { ns: 'errors' });
  const { retryInSeconds } = error.details;
  return typeof retryInSeconds === 'number'
    ? i18n.t('retryAfter', { wait: wordWait(retryInSeconds) })
    : i18n.t(error.code, { ns: 'errors' });
}

/** An `onError` for a write that has no form. */
export function showError(error: unknown): void {
  showToast(errorMessage(error), { tone: 'danger' });
}

/** Puts each problem of a 400 under its field. False when the form has no field for any of them. */
export function showFieldProblems<Typed extends FieldValues, Parsed>(
  form: Pick<UseFormReturn<Typed, unknown, Parsed>, 'getValues' | 'setError'>,
  error: unknown,
): boolean {
  const problems = (error instanceof ApiError ? error.problems : [])
    .map((problem) => ({ ...problem, field: problem.field as FieldPath<Typed> }))
    .filter(({ field }) => field && form.getValues(field) !== undefined);
  problems.forEach((problem, index) =>
    form.setError(
      problem.field,
      { message: wordFieldProblem(problem) },
      { shouldFocus: index === 0 },
    ),
  );
  return problems.length > 0;
}
