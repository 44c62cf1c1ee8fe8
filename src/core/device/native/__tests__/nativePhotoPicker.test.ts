import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { nativePhotoPicker } from '../nativePhotoPicker';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///a.jpg', fileName: 'a.jpg', type: 'image/jpeg' };

it('reports a blocked camera without launching it', async () => {
  request.mockResolvedValueOnce('blocked');
  expect(await nativePhotoPicker.pickPhotos('camera', 1)).toEqual({ outcome: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

it('limits the photos when the picker does not', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });
  expect((await nativePhotoPicker.pickPhotos('library', 2)).photos).toHaveLength(2);
});

it('appends the file descriptor that React Native’s FormData needs', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
  const form = { append: jest.fn() };
  (await nativePhotoPicker.pickPhotos('library', 1)).photos[0].appendToForm(form, 'file');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: ASSET.uri,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});
