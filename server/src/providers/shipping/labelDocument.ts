import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { qrcode as renderQrCode } from 'bwip-js/node';
import PdfDocument from 'pdfkit';
import type { LabelRequest } from './ShippingProvider.js';

/** A 4 × 6 inch label, in points. */
export const PAGE_WIDTH = 288;
export const PAGE_HEIGHT = 432;
export const PAGE_MARGIN = 18;

const QR_CODE_SIZE = 170;
const QR_CODE_TOP = 92;

const INSTRUCTIONS: Record<LabelRequest['direction'], string> = {
  to_centre:
    'Put this slip inside the parcel with your pairs. Pack shoe boxes in an outer box, and stick the shipping label on the outside.',
  from_centre:
    'Packed at the Crosslace centre. Need a hand? Open this trade in the app and tap Get help.',
};

function getFontPath(fileName: string): string {
  return fileURLToPath(new URL(`../../../assets/fonts/${fileName}`, import.meta.url));
}

async function drawPackingSlip(document: PDFKit.PDFDocument, request: LabelRequest): Promise<void> {
  const qrCode = await renderQrCode({ bcid: 'qrcode', text: request.qrPayload, scale: 3 });
  const centred = { align: 'center' } as const;
  document.font('semibold').fontSize(20).text('Crosslace', centred);
  document.font('regular').fontSize(11).text('Packing slip', centred);
  document.image(qrCode, (PAGE_WIDTH - QR_CODE_SIZE) / 2, QR_CODE_TOP, { width: QR_CODE_SIZE });
  document.text('Trade code', PAGE_MARGIN, QR_CODE_TOP + QR_CODE_SIZE + 28, centred);
  document.font('semibold').fontSize(28).text(request.tradeCode, centred);
  document.font('regular').fontSize(10).moveDown().text(INSTRUCTIONS[request.direction], centred);
}

/**
 * Renders the carrier's label, then a packing slip with the trade's code. The slip is a page of its
 * own because scaling a carrier's barcode to make room can leave it unreadable.
 */
export async function renderLabelDocument(
  request: LabelRequest,
  drawCarrierLabel: (document: PDFKit.PDFDocument) => void,
): Promise<Buffer> {
  const document = new PdfDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margin: PAGE_MARGIN,
    info: { Title: `Crosslace label ${request.tradeCode}` },
  });
  // The standard PDF fonts lack letters such as Ł and ễ. These are Latin, Greek and Cyrillic
  // subsets of Inter without its layout tables, which are slow to parse for every document.
  document.registerFont('regular', getFontPath('Inter-Regular.ttf'));
  document.registerFont('semibold', getFontPath('Inter-SemiBold.ttf'));
  drawCarrierLabel(document);
  await drawPackingSlip(document.addPage(), request);
  document.end();
  return buffer(document);
}
