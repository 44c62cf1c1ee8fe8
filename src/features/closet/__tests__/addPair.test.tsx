import { screen, waitFor } from '@testing-library/react-native';
import { createTrader } from '../../../../test/apiFixtures';
import { openCloset, PANDA_SKU, searchForPanda } from '../../../../test/closetApp';
import { createPickedPhoto } from '../../../../test/pairFixtures';
import { API_URL, enterText, pressControl } from '../../../../test/renderApp';

let member;
let device;

beforeEach(async () => {
  member = await createTrader(API_URL);
  device = await openCloset(member);
  await searchForPanda();
});

const listPairs = async () => (await member.api.get('/closet')).items;
const getSaveButton = () => screen.getByRole('button', { name: 'Add to Closet' });
const openFullForm = () => pressControl(new RegExp(PANDA_SKU));

async function openUsedPairForm() {
  await openFullForm();
  await pressControl(/^Condition/);
  await pressControl(/^Lightly used/, 'radio');
}

function choosePhotos(result) {
  device.services.photos.pickPhotos.mockResolvedValueOnce(result);
  return pressControl('Choose photos');
}

async function savePair() {
  await waitFor(() => expect(getSaveButton()).toBeEnabled());
  await pressControl('Add to Closet');
  await screen.findByText('Added to your Closet');
}

it('quick adds an Open deadstock pair in my size', async () => {
  await pressControl(/^Quick add/);
  await savePair();
  expect(await listPairs()).toMatchObject([
    { sizeUS: 10.5, condition: 'deadstock', hasBox: true, willingness: 1, photoUrls: [] },
  ]);
});

it('starts each quick add from the defaults', async () => {
  await pressControl(/^Quick add/);
  await pressControl('US 11', 'radio');
  await savePair();
  await pressControl(/^Quick add/);
  expect(await screen.findByRole('radio', { name: 'US 10.5' })).toBeChecked();
});

it('offers Settings and blocks a used pair when photo access is denied', async () => {
  await openUsedPairForm();
  await choosePhotos({ outcome: 'denied' });
  await pressControl('Open Settings');
  expect(device.services.openSettings).toHaveBeenCalled();
  expect(getSaveButton()).toBeDisabled();
});

it('saves deadstock with the stock photo when photo access is denied', async () => {
  await openFullForm();
  await choosePhotos({ outcome: 'denied' });
  await screen.findByText(/save this pair with the stock photo/);
  await savePair();
  expect(await listPairs()).toHaveLength(1);
});

it('keeps the form through a failed upload and its retry', async () => {
  const photo = createPickedPhoto();
  jest.spyOn(photo, 'appendToForm').mockImplementationOnce(() => undefined);
  await openUsedPairForm();
  await enterText('Flaws (optional)', 'Heel drag');
  await choosePhotos({ outcome: 'picked', photos: [photo] });
  await screen.findByText('1 photo didn’t upload');
  expect(getSaveButton()).toBeDisabled();

  await pressControl('Retry upload');
  await savePair();
  expect(await listPairs()).toMatchObject([
    { condition: 'used', flawNote: 'Heel drag', photoUrls: [expect.stringMatching(/^\/media\//)] },
  ]);
});

it('takes six photos at most', async () => {
  await openFullForm();
  await choosePhotos({
    outcome: 'picked',
    photos: Array.from({ length: 6 }, () => createPickedPhoto()),
  });
  await screen.findByText('Photos · 6 of 6');
  expect(device.services.photos.pickPhotos).toHaveBeenCalledWith('library', 6);
  expect(screen.queryByLabelText('Choose photos')).toBeNull();
  await savePair();
  expect((await listPairs())[0].photoUrls).toHaveLength(6);
});

it('restores a draft after a restart, and clears it once the pair is added', async () => {
  const listDraftKeys = () =>
    [...device.storedValues.keys()].filter(key => key.startsWith('draft:'));
  await openUsedPairForm();
  await enterText('Flaws (optional)', 'Heel drag');
  await choosePhotos({ outcome: 'picked', photos: [createPickedPhoto()] });
  await waitFor(() => expect(device.storedValues.get(listDraftKeys()[0])).toContain('/media/'));

  screen.unmount();
  await openCloset(member, device);
  await searchForPanda();
  await openFullForm();
  await savePair();
  expect(await listPairs()).toMatchObject([{ condition: 'used', flawNote: 'Heel drag' }]);
  await waitFor(() => expect(listDraftKeys()).toEqual([]));
});
