/** Gives the page Chromium's virtual authenticator, which approves every prompt. */
export async function addVirtualAuthenticator(page) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('WebAuthn.enable');
  await devToolsSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
