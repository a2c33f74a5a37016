import { useMutation } from '@tanstack/react-query';
import { uploadPhoto } from '@/services/api/media';
import type { PickedPhoto } from '@/services/device/photoPicker';
import { showFailureToast } from '@/services/feedback';
import { describeErrorCode } from '@/utils/errorMessages';
import { useServices } from './useServices';

/** Returns the absolute form of a URL from POST /media. */
export function useMediaUri(mediaUrl: string | null | undefined): string | undefined {
  const { device } = useServices();
  return mediaUrl ? device.apiBaseUrl + mediaUrl : undefined;
}

export const PHOTO_UPLOAD_KEY = ['photoUpload'];

interface PhotoUpload {
  choosePhoto: () => void;
  isUploading: boolean;
}

export function usePhotoUpload(onUploaded: (mediaUrl: string) => void): PhotoUpload {
  const { api, device } = useServices();
  const upload = useMutation({
    mutationKey: PHOTO_UPLOAD_KEY,
    mutationFn: (photo: PickedPhoto) => uploadPhoto(api, photo),
    onSuccess: ({ url }) => onUploaded(url),
  });

  function choosePhoto(): void {
    device.photoPicker.pickPhoto().then(
      (photo) => photo && upload.mutate(photo),
      () => showFailureToast(describeErrorCode('unsupported_photo')),
    );
  }

  return { choosePhoto, isUploading: upload.isPending };
}
