import { useIsMutating, useMutation } from '@tanstack/react-query';
import { pickPicture, uploadPicture } from '@/core/staff/services/pictures.service';

const mutationKey = ['picture-upload'];

interface PictureUpload {
  choose: () => void;
  uploading: boolean;
  error: Error | null;
}

export function usePictureUpload(onUploaded: (path: string) => void): PictureUpload {
  const upload = useMutation({ mutationKey, mutationFn: uploadPicture, onSuccess: onUploaded });
  // Apart from the upload, so that nothing spins while the picker is open.
  const pick = useMutation({
    mutationFn: pickPicture,
    onSuccess: (asset) => asset && upload.mutate(asset),
  });
  return {
    choose: () => pick.mutate(),
    uploading: upload.isPending,
    error: pick.error ?? upload.error,
  };
}

/** A form saved now would go without its picture. */
export function useIsUploading(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}
