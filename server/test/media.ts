import sharp from 'sharp';

/** A sharp pipeline over a plain image. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } });
}

export function postFile(member, contents) {
  return member.api.post('/media').attach('file', contents, 'photo.jpg');
}

/** Uploads a small JPEG as `member` and resolves to its URL. */
export async function uploadPhoto(member) {
  const response = await postFile(member, await createImage().jpeg().toBuffer()).expect(201);
  return response.body.url;
}
