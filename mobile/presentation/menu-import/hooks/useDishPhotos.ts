import type { MenuSection } from '@yuzhny-stol/contract';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '@/core/api/api-error';
import { matchPhotos, type Miss, type PhotoMatch } from '@/core/menu-import/match-photos';
import { attachPhoto, pickPhotos } from '@/core/menu-import/services/dish-photos.service';
import { showError } from '@/presentation/shared/lib/errors';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';

type Matched = Extract<PhotoMatch<DocumentPickerAsset>, { dishIds: string[] }>;

export interface PhotoProgress {
  picked: number;
  attached: number;
  /** Matched, and not yet sent. */
  waiting: Matched[];
  /** Photos that go on no dish. */
  left: { name: string; miss?: Miss; error?: unknown }[];
}

interface DishPhotos {
  progress: PhotoProgress | undefined;
  isSending: boolean;
  /** What stopped the sending. The photos that wait can be sent with `resume`. */
  error: Error | null;
  pick: () => void;
  resume: () => void;
}

export function useDishPhotos(menu: MenuSection[]): DishPhotos {
  const [progress, setProgress] = useState<PhotoProgress>();

  async function sendWaiting(from: PhotoProgress): Promise<void> {
    let now = from;
    setProgress(now);
    for (const { photo, dishIds } of from.waiting) {
      const outcome = await attachPhoto(photo, dishIds).then(
        () => ({ attached: now.attached + 1 }),
        (error: unknown) => {
          // A lost connection would fail every photo after this one too.
          if (error instanceof ApiError && error.isTransient) throw error;
          return { left: [...now.left, { name: photo.name, error }] };
        },
      );
      now = { ...now, ...outcome, waiting: now.waiting.slice(1) };
      setProgress(now);
    }
  }

  const sending = useStaffWrite(sendWaiting);
  const picking = useMutation({
    mutationFn: pickPhotos,
    onError: showError,
    onSuccess: (photos) => {
      if (photos.length === 0) return;
      const matches = matchPhotos(photos, menu);
      sending.mutate({
        picked: photos.length,
        attached: 0,
        waiting: matches.filter((match) => 'dishIds' in match),
        left: matches.flatMap((match) =>
          'miss' in match ? { name: match.photo.name, miss: match.miss } : [],
        ),
      });
    },
  });
  return {
    progress,
    isSending: sending.isPending,
    error: sending.error,
    pick: () => picking.mutate(),
    resume: () => progress && sending.mutate(progress),
  };
}
