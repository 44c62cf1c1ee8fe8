import { z } from 'zod';
import { createNotFoundError } from '../../http/ApiError.js';
import { defineRoute, type RouteDefinition } from '../../http/route.js';
import type { HyperswitchSettings } from './hyperswitch.schemas.js';

const PAGE_PATH = '/payout-claim';

export function createClaimUrl(settings: HyperswitchSettings, link: string): string {
  return new URL(`${PAGE_PATH}?${new URLSearchParams({ link })}`, settings.PUBLIC_URL).href;
}

/** `href` percent-encodes double quotes and angle brackets, which leaves only `&` to escape. */
function renderPage(payoutLink: URL): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Claim your Crosslace payout</title>
<iframe title="Payout details" referrerpolicy="strict-origin" src="${payoutLink.href.replaceAll('&', '&amp;')}" style="position:fixed;inset:0;width:100%;height:100%;border:0"></iframe>
</html>`;
}

/** Hyperswitch serves a payout link only inside an iframe whose referrer is an allowed domain. */
export function createPayoutClaimRoute(settings: HyperswitchSettings): RouteDefinition {
  const linkPrefix = new URL(`${settings.HYPERSWITCH_URL}/payout_link/`);
  const securityPolicy = `default-src 'none'; style-src 'unsafe-inline'; frame-src ${linkPrefix.origin}`;
  return defineRoute({
    method: 'get',
    path: PAGE_PATH,
    operationId: 'getPayoutClaimPage',
    summary: 'Show the form in which a member claims a payout',
    access: 'public',
    query: z.object({ link: z.url().max(1000) }),
    response: { contentTypes: ['text/html'] },
    handler({ query, request }) {
      const payoutLink = new URL(query.link);
      if (!payoutLink.href.startsWith(linkPrefix.href)) {
        throw createNotFoundError('payout');
      }
      request.res?.set('Content-Security-Policy', securityPolicy);
      return { body: Buffer.from(renderPage(payoutLink)), contentType: 'text/html' };
    },
  });
}
