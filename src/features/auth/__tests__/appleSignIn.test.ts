import { signInWithApple } from '../auth.service';

const createApi = () => ({ post: jest.fn().mockResolvedValue({ nonce: 'nonce-1' }) });

it('sends Apple’s token and authorisation code with the server’s nonce', async () => {
  const api = createApi();
  await signInWithApple(api, {
    requestCredential: async nonce => ({
      identityToken: `token:${nonce}`,
      authorizationCode: 'code',
    }),
  });
  expect(api.post).toHaveBeenLastCalledWith('/auth/apple', {
    body: { identityToken: 'token:nonce-1', authorizationCode: 'code', nonce: 'nonce-1' },
  });
});

it('resolves to null when the member cancels', async () => {
  expect(await signInWithApple(createApi(), { requestCredential: async () => null })).toBeNull();
});
