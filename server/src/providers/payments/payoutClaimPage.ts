import { Router } from 'express';
import helmet from 'helmet';
import type { HyperswitchSettings } from './hyperswitch.schemas.js';

const PAGE_PATH = '/payout-claim';

export function createClaimUrl(settings: HyperswitchSettings, link: string): string {
  return new URL(`${PAGE_PATH}?${new URLSearchParams({ link })}`, settings.PUBLIC_URL).href;
}

/** A serialised http(s) URL has its quotes and angle brackets percent-encoded, so it needs no escaping. */
function renderPage(payoutLink: URL): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Claim your Crosslace payout</title>
<iframe title="Payout details" src="${payoutLink.href}" style="position:fixed;inset:0;width:100%;height:100%;border:0"></iframe>
</html>`;
}

/** Hyperswitch serves a payout link only inside an iframe whose referrer is an allowed domain. */
export function createPayoutClaimPage(settings: HyperswitchSettings): Router {
  const linkPrefix = new URL(`${settings.HYPERSWITCH_URL}/payout_link/`);
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { directives: { frameSrc: [linkPrefix.origin] } },
    referrerPolicy: { policy: 'strict-origin' },
  });
  return Router().get(PAGE_PATH, setSecurityHeaders, (request, response, next) => {
    const payoutLink = URL.parse(String(request.query.link));
    if (payoutLink?.href.startsWith(linkPrefix.href)) {
      response.set('Cache-Control', 'no-store').send(renderPage(payoutLink));
    } else {
      next();
    }
  });
}
