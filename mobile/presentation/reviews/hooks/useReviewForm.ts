import { useMutation } from '@tanstack/react-query';
import { reviewDraftSchema, type Order, type Review } from '@yuzhny-stol/contract';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { hasErrorCode } from '@/core/api/api-error';
import { formResolver } from '@/core/i18n/form-resolver';
import { shareOrder } from '@/core/orders/order-cache';
import { queryClient } from '@/core/query/query-client';
import { queryKeys } from '@/core/query/query-keys';
import { postReview } from '@/core/reviews/services/reviews.service';
import { showFieldProblems } from '@/presentation/shared/lib/errors';
import { useReviewDrafts, type TypedReview } from '../store/useReviewDrafts';

interface ReviewForm {
  form: UseFormReturn<TypedReview>;
  publish: () => void;
  publishing: boolean;
  error: Error | null;
}

const typedReviewSchema = reviewDraftSchema.omit({ orderId: true });

function showEverywhere(order: Order, review: Review): void {
  useReviewDrafts.setState({ [order.id]: undefined });
  shareOrder({ ...order, reviewId: review.id });
  void queryClient.invalidateQueries({ queryKey: queryKeys.venues.all });
  // Dropped, not merely outdated: a list without the new review should not show even for a moment.
  void queryClient.resetQueries({ queryKey: queryKeys.venues.reviews(order.venueId) });
}

export function useReviewForm(order: Order): ReviewForm {
  const form = useForm({
    resolver: formResolver(typedReviewSchema),
    defaultValues: useReviewDrafts.getState()[order.id] ?? { stars: 0, text: '' },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => useReviewDrafts.setState({ [order.id]: { ...values } }),
      }),
    [form, order.id],
  );

  const mutation = useMutation({
    mutationFn: (typed: TypedReview) => postReview({ ...typed, orderId: order.id }),
    onSuccess: (review) => showEverywhere(order, review),
    onError: (error) => {
      showFieldProblems(form, error);
      // Both are news to the app: an earlier try whose reply was lost, or a block since the last poll.
      if (hasErrorCode(error, 'already_reviewed', 'account_blocked'))
        void queryClient.invalidateQueries();
    },
  });

  return {
    form,
    publish: () => void form.handleSubmit((typed) => mutation.mutate(typed))(),
    publishing: mutation.isPending,
    error: mutation.error,
  };
}
