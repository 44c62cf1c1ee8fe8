import { readFileSync } from 'node:fs';
import path from 'node:path';
import { API_URL as BROWSER_TEST_API_URL } from '../e2e/support/addresses';

/** Jest's global setup sets TEST_API_URL. */
const API_URL = process.env.TEST_API_URL ?? BROWSER_TEST_API_URL;

export const PHOTO_PATH = path.join(__dirname, 'assets/pair-photo.jpg');

function createPhotoFile() {
  return new File([readFileSync(PHOTO_PATH)], 'photo.jpg', { type: 'image/jpeg' });
}

/** What the device's photo picker returns for one photo. */
export function createPickedPhoto(file = createPhotoFile()) {
  return {
    uri: 'file:///photo.jpg',
    appendToForm: (form, fieldName) => form.append(fieldName, file),
  };
}

/** Uploads an image as `member` and resolves to its URL. */
export async function uploadPhoto(member, file = createPhotoFile()) {
  const form = new FormData();
  form.append('file', file);
  const response = await fetch(`${API_URL}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${member.token}` },
    body: form,
  });
  if (!response.ok) {
    throw new Error(`POST /media returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()).url;
}

export async function findShoe(member, sku) {
  const { items } = await member.api.get(`/shoes?query=${encodeURIComponent(sku)}`);
  const shoe = items.find(item => item.sku === sku);
  if (!shoe) {
    throw new Error(`The catalogue has no shoe with SKU ${sku}`);
  }
  return shoe;
}

/** Adds an Open deadstock pair in US 10.5. A used pair gets a photo unless `photoUrls` is given. */
export async function addPair(member, sku, overrides = {}) {
  const needsPhoto = overrides.condition === 'used' && !overrides.photoUrls;
  return member.api.post('/closet', {
    shoeId: (await findShoe(member, sku)).id,
    sizeUS: 10.5,
    condition: 'deadstock',
    hasBox: true,
    willingness: 1,
    photoUrls: needsPhoto ? [await uploadPhoto(member)] : [],
    ...overrides,
  });
}
