import { code128 as renderBarcode } from 'bwip-js/node';
import type { Address } from '../../src/modules/account/address.schemas.js';
import {
  PAGE_MARGIN,
  PAGE_WIDTH,
  renderLabelDocument,
} from '../../src/providers/shipping/labelDocument.js';
import type { LabelRequest } from '../../src/providers/shipping/ShippingProvider.js';

const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;

const CENTRE_ADDRESS: Address = {
  name: 'Crosslace Centre',
  line1: '100 Sample Street',
  city: 'Columbus',
  state: 'OH',
  postalCode: '43215',
};

function formatAddress({ name, line1, line2, city, state, postalCode }: Address): string {
  return [name, line1, line2, `${city}, ${state} ${postalCode}`]
    .filter(Boolean)
    .join('\n')
    .normalize();
}

/** The production label document, with a drawn page in place of a carrier's label. */
export async function renderSampleLabel(
  request: LabelRequest,
  trackingNumber: string,
): Promise<Buffer> {
  const barcode = await renderBarcode({ bcid: 'code128', text: trackingNumber, height: 4 });
  const [sender, recipient] =
    request.direction === 'to_centre'
      ? [request.traderAddress, CENTRE_ADDRESS]
      : [CENTRE_ADDRESS, request.traderAddress];

  return renderLabelDocument(request, document => {
    function drawHeading(heading: string, top: number): void {
      document.moveTo(0, top).lineTo(PAGE_WIDTH, top).stroke();
      document
        .font('semibold')
        .fontSize(8)
        .text(heading, PAGE_MARGIN, top + 10)
        .moveDown(0.4);
    }

    document.font('semibold').fontSize(18).text('PREPAID GROUND');
    document.font('regular').fontSize(9).text('Sample label. Not valid for postage.');
    drawHeading('FROM', 64);
    document.font('regular').fontSize(9).text(formatAddress(sender), { height: 68 });
    drawHeading('SHIP TO', 156);
    document.fontSize(12).text(formatAddress(recipient), { height: 120 });
    drawHeading(`TRACKING ${trackingNumber}`, 300);
    document.image(barcode, { width: CONTENT_WIDTH, height: 80 });
  });
}
