import type { Settings } from '../../settings.js';

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'com.crosslace.app';

export const LINK_SECTIONS = ['trades', 'offers', 'support', 'shoes', 'pairs', 'members'] as const;

export type LinkSection = (typeof LINK_SECTIONS)[number];

export function createAppleAssociation({ APPLE_TEAM_ID }: Settings): Record<string, unknown> {
  const appIds = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APPLICATION_ID}`] : [];
  return {
    applinks: { details: [{ appIDs: appIds, components: [{ '/': '/app/*' }] }] },
    webcredentials: { apps: appIds },
  };
}

export function createAndroidAssociation(settings: Settings): Record<string, unknown>[] {
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
      },
    },
  ];
}

/** Shown when a link opens in a browser rather than in the app. */
export function renderLinkPage(section: LinkSection, id: string): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Crosslace</title>
<body style="margin:0;height:100vh;display:grid;place-content:center;gap:8px;text-align:center;font:16px system-ui;background:#141210;color:#F4EFE3">
<h1 style="margin:0;font:600 36px Georgia,serif">Crosslace</h1>
<p>This link opens in the app on your phone.</p>
<a href="crosslace://app/${section}/${encodeURIComponent(id)}" style="padding:16px;border-radius:14px;font-weight:600;text-decoration:none;background:#B8943C;color:#141210">Open Crosslace</a>
</body>
</html>`;
}
