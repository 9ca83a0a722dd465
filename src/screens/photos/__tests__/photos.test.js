import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import sharp from 'sharp';
import { completeAnswers } from '../../../../rules/test/support/completeAnswers.js';
import { api } from '../../../api/client';
import { storeInterrupted } from '../../../platform/interruptedPicture.js';
import { press } from '../../../test/actions';
import { renderApp, withServer } from '../../../test/renderApp';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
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

/** What the picker hands over: its own copy, in the cache. Shrinking it gives a small JPEG. */
async function pickedPicture() {
  const [original, shrunk] = ['picked.heic', 'shrunk.jpg'].map(
    (name) => new File(Paths.cache, name),
  );
  original.write('108 megapixels');
  const create = { width: 12, height: 16, channels: 3, background: 'teal' };
  shrunk.write(Uint8Array.from(await sharp({ create }).jpeg().toBuffer()));
  const saveAsync = async () => ({ uri: shrunk.uri });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => ({ saveAsync }) });
  return { original, assets: [{ uri: original.uri, width: 9000, height: 12_000 }] };
}

/** Waits until the finding has one photo on the server, and gives its path. */
const sentPhoto = ({ operator, id }) =>
  waitFor(async () => {
    const { answers } = (await operator.get(`/api/assessments/${id}`)).body;
    const { photoIds } = answers.find(({ itemCode }) => itemCode === 'B01');
    expect(photoIds).toHaveLength(1);
    const path = `/api/photos/${photoIds[0]}`;
    expect((await operator.get(path)).status).toBe(200);
    return path;
  });

async function chooseAndSend() {
  const { original, assets } = await pickedPicture();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  const finding = await openFinding();
  await press(/^Choose photos/);
  return { original, path: await sentPhoto(finding) };
}

test('a 108-megapixel picture is decoded small and sent, and its original is deleted', async () => {
  const { original } = await chooseAndSend();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible', selectionLimit: 3 }),
  );
  expect(Image.loadAsync).toHaveBeenCalledWith(original.uri, { maxWidth: 1600, maxHeight: 1600 });
  expect(original.exists).toBe(false);
});

test('a photo whose download is cut is a failure, although fetch gives the half that came', async () => {
  const { path } = await chooseAndSend();
  const { bytes } = await api.download(path);
  const { fetch } = globalThis;
  const cut = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (...call) =>
      Object.assign(await fetch(...call), { arrayBuffer: async () => bytes.slice(0, 100) }),
    );
  await expect(api.download(path)).rejects.toMatchObject({ kind: 'offline' });
  cut.mockRestore();
});

test('a photo taken while the system ended the app joins its item at the next launch', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  const finding = await openFinding();
  // Not `press`, which would wait for the camera to close.
  fireEvent.press(await screen.findByRole('button', { name: /^Take a photo/ }));
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();

  const { assets } = await pickedPicture();
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets });
  await storeInterrupted();
  await renderApp(finding.operator, 'Assessment', { id: finding.id, step: 'basic' });
  await sentPhoto(finding);
});
