import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { AppError } from '../../errors/AppError';
import type { PhotoPicker, PickedPhoto } from '../services';
import { requestCameraPermission } from './cameraPermission';

/** Together these make iOS convert a HEIC photo, which the server cannot decode, to JPEG. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.8,
  maxWidth: 2048,
  maxHeight: 2048,
};

function toPickedPhoto({
  uri = '',
  fileName = 'photo.jpg',
  type = 'image/jpeg',
}: Asset): PickedPhoto {
  return {
    uri,
    appendToForm: (form, fieldName) => form.append(fieldName, { uri, name: fileName, type }),
  };
}

/** The system library picker needs no permission on either platform. */
export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    if (source === 'camera' && !(await requestCameraPermission())) {
      return { outcome: 'denied' };
    }
    const response =
      source === 'camera'
        ? await launchCamera(PICKER_OPTIONS)
        : await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });
    if (response.didCancel) {
      return { outcome: 'cancelled' };
    }
    if (response.errorCode === 'permission') {
      return { outcome: 'denied' };
    }
    if (!response.assets) {
      throw new AppError({
        code: 'photo_picker_failed',
        message: 'We couldn’t get that photo. Try again.',
      });
    }
    // Before Android 13 the picker can ignore `selectionLimit`.
    return { outcome: 'picked', photos: response.assets.slice(0, maxCount).map(toPickedPhoto) };
  },
};
