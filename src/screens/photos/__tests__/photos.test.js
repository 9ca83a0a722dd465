import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import sharp from 'sharp';
import { completeAnswers } from '../../../../rules/test/support/completeAnswers.js';
import { press } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

const server = withServer();

async function openFinding() {
  const { operator, premises, template } = await server.government();
  const now = new Date().toISOString();
  const id = `draft-${premises.id}`;
  await operator.put(`/api/assessments/${id}`, {
    ...{ premisesId: premises.id, templateVersion: 1, type: 'self' },
    ...{ startedAt: now, updatedAt: now },
    answers: completeAnswers(template.items, { basic: { B01: 'correction' } }),
  });
  await renderApp(operator, 'Assessment', { id, step: 'basic' });
  return { operator, id };
}

test('refused camera permission is explained, with a way to the settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openFinding();
  await press(/^Take a photo/);
  expect(await screen.findByText(/not allowed to use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a picture from the library is asked for as JPEG, shrunk, and sent from its file', async () => {
  const shrunk = new File(Paths.cache, 'shrunk.jpg');
  const create = { width: 12, height: 16, channels: 3, background: 'teal' };
  shrunk.write(Uint8Array.from(await sharp({ create }).jpeg().toBuffer()));
  const [resize, saveAsync] = [jest.fn(), jest.fn().mockResolvedValue({ uri: shrunk.uri })];
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  const assets = [{ uri: 'file:///picked.heic', width: 3024, height: 4032 }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

  const { operator, id } = await openFinding();
  await press(/^Choose photos/);
  await waitFor(async () => {
    const { answers } = (await operator.get(`/api/assessments/${id}`)).body;
    const [photoId] = answers.find(({ itemCode }) => itemCode === 'B01').photoIds;
    expect((await operator.get(`/api/photos/${photoId}`)).status).toBe(200);
  });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible', selectionLimit: 3 }),
  );
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});
