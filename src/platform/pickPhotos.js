import * as ImagePicker from 'expo-image-picker';
import {
  PHOTO_LONGEST_SIDE,
  PICKED_MEGABYTE_LIMIT,
  PICKED_MEGAPIXEL_LIMIT,
} from '../../rules/limits.js';
import pickFromLibrary from './pickFromLibrary';
import shrinkPhoto from './shrinkPhoto';

const SHRUNK = { longestSide: PHOTO_LONGEST_SIDE, quality: 0.8 };

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  // An iPhone then hands over JPEG instead of HEIC.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** A failure that the user is told of, by its code in the `photos` texts. */
const photoProblem = (code, cause) => Object.assign(new Error(code, { cause }), { code });

export const failingAs = (code) => (cause) => {
  throw photoProblem(code, cause);
};

export async function takePicture() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw photoProblem('cameraRefused');
  // Phones choose the back camera by themselves, but a browser must be told.
  const options = { ...PICKER_OPTIONS, cameraType: ImagePicker.CameraType.back };
  const picked = await ImagePicker.launchCameraAsync(options).catch(failingAs('noCamera'));
  return picked.assets ?? [];
}

/** A browser ignores `room`, so there may be more pictures than that. */
export function choosePictures(room) {
  const options = { ...PICKER_OPTIONS, allowsMultipleSelection: true, selectionLimit: room };
  return pickFromLibrary(options).catch(failingAs('notAnImage'));
}

/** The bytes to keep of a picked picture. */
export async function toPhoto(picture) {
  if (picture.fileSize > PICKED_MEGABYTE_LIMIT * 1024 * 1024) throw photoProblem('fileTooLarge');
  if (picture.width * picture.height > PICKED_MEGAPIXEL_LIMIT * 1e6) {
    throw photoProblem('tooManyPixels');
  }
  return shrinkPhoto(picture, SHRUNK).catch((cause) => {
    throw photoProblem(cause?.code === 'noDecoder' ? cause.code : 'notAnImage', cause);
  });
}
