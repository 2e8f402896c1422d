import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, press } from '../../../../dev/testing';
import { renderControlPanel } from '../../../../dev/testing/renderControlPanel';

const IMAGE = {
  id: 'image-1',
  url: '/uploads/image-1',
  data_uri: 'data:image/png;base64,AAAA',
};
const UPLOAD_DURATION_MS = 1000;

async function renderWithPickedImage() {
  const app = await renderControlPanel('Branding', {
    responders: { 'POST /uploads': IMAGE },
  });
  app.device.imagePicker.pickImage.mockResolvedValue({
    status: 'picked',
    file: app.device.createFile('image.png'),
  });
  return app;
}

test.each([
  ['Add logo', 'logo_url'],
  ['Add header banner', 'header_banner_url'],
  ['Add footer banner', 'footer_banner_url'],
] as const)('"%s" saves the upload as %s', async (label, key) => {
  const { store } = await renderWithPickedImage();

  await press(label);
  await press('Save');

  expect(store.getSettings()[key]).toBe('/uploads/image-1');
});

test('an uploaded image is shown from its data URI', async () => {
  await renderWithPickedImage();

  await press('Add logo');

  expect(screen.getByLabelText('Your logo')).toHaveProp('source', {
    uri: IMAGE.data_uri,
  });
});

test('an upload that ends in another section still reaches the form', async () => {
  const { api, store } = await renderWithPickedImage();
  api.respond(
    'POST /uploads',
    () =>
      new Promise(resolve => setTimeout(resolve, UPLOAD_DURATION_MS, IMAGE)),
  );
  await press('Add logo');
  await press('Fees');

  await advanceTime(2 * UPLOAD_DURATION_MS);
  await press('Save');

  expect(store.getSettings().logo_url).toBe('/uploads/image-1');
});

test('Save is disabled during an upload', async () => {
  const { api } = await renderWithPickedImage();
  api.suspend('POST /uploads');
  await press('Plum');

  await press('Add logo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a failed upload is reported with its cause', async () => {
  const { api } = await renderWithPickedImage();
  api.fail('POST /uploads', 'timeout');

  await press('Add logo');

  expect(screen.getByText(/wasn't added.*took too long/)).toBeOnTheScreen();
});

test('the picked file is deleted after a failed upload', async () => {
  const { api, device } = await renderWithPickedImage();
  api.fail('POST /uploads', 'timeout');

  await press('Add logo');

  expect(device.state.files.size).toBe(0);
});

test('an image that the server refuses for its size is reported as too large', async () => {
  const { api } = await renderWithPickedImage();
  api.refuse('POST /uploads', 413, 'too_large');

  await press('Add logo');

  expect(screen.getByText('This image is too large')).toBeOnTheScreen();
});

test.each([
  ['tooLarge', 'This image is too large'],
  ['unsupported', "This image can't be used"],
  ['failed', "This image didn't open"],
] as const)('the picker status %s is explained', async (status, title) => {
  const { device } = await renderControlPanel('Branding');
  device.imagePicker.pickImage.mockResolvedValue({ status });

  await press('Add logo');

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  const { device } = await renderControlPanel('Branding');
  device.imagePicker.pickImage.mockResolvedValue({
    status: 'permissionDenied',
  });
  await press('Add logo');

  await press('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a removed logo is saved as null', async () => {
  const { store } = await renderControlPanel('Branding', {
    settings: { logo_url: IMAGE.url },
    responders: { 'GET /uploads/{upload_id}': IMAGE },
  });

  await press('Remove logo');
  await press('Save');

  expect(store.getSettings().logo_url).toBeNull();
});
