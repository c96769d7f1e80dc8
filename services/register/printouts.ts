import { toString as renderQrCode } from 'qrcode';
import { sumBy } from '@/domain/collections';
import { escapeHtml } from '@/utils/escapeHtml';
import type { CoreDependencies } from '../dependencies';

export interface PrintLine {
  text: string;
  /** Shown opposite `text`. A line without it is centred. */
  value?: string;
  isBold?: boolean;
  /** Adds space above, so that an item's quantity is not read as part of the previous item. */
  startsGroup?: boolean;
}

/** A receipt or report as the screen, the printer and the shared file all show it. */
export interface Printout {
  fileName: string;
  sections: PrintLine[][];
  verificationUrl?: string;
  /** Follows the QR code. */
  footer: PrintLine[];
}

// In points. The page is an 80 mm paper roll.
const PAGE_WIDTH = 227;
const LINE_HEIGHT = 15;
const GROUP_MARGIN = 4;
const MARGINS_HEIGHT = 106;
const QR_CODE_HEIGHT = 160;
const LINE_CHARACTER_COUNT = 26;

const STYLES = `@page{margin:0}
body{max-width:280px;margin:0 auto;padding:12px;font:11px/14px sans-serif;overflow-wrap:anywhere}
section{padding:6px 0;border-bottom:1px dashed}
p{margin:0;text-align:center}
.pair{display:flex;justify-content:space-between;gap:8px;text-align:left}
.pair span+span{white-space:nowrap}
.bold{font-weight:700}
p+.group,section+p{margin-top:${GROUP_MARGIN}px}
svg{display:block;width:150px;margin:4px auto;break-inside:avoid}`;

function renderLine({ text, value, isBold, startsGroup }: PrintLine): string {
  const classNames = [value !== undefined && 'pair', isBold && 'bold', startsGroup && 'group']
    .filter(Boolean)
    .join(' ');
  return `<p class="${classNames}"><span>${escapeHtml(text)}</span><span>${escapeHtml(value ?? '')}</span></p>`;
}

function estimateLineHeight({ text, value = '', startsGroup }: PrintLine): number {
  return (
    Math.ceil((text.length + value.length) / LINE_CHARACTER_COUNT) * LINE_HEIGHT + (startsGroup ? GROUP_MARGIN : 0)
  );
}

async function renderHtml({ sections, verificationUrl, footer }: Printout): Promise<string> {
  const body = [
    ...sections.map((lines) => `<section>${lines.map(renderLine).join('')}</section>`),
    verificationUrl ? await renderQrCode(verificationUrl, { type: 'svg' }) : '',
    ...footer.map(renderLine),
  ];
  return `<!DOCTYPE html><html lang="uk"><meta charset="utf-8"><style>${STYLES}</style><body>${body.join('')}</body></html>`;
}

export async function sendToPrinter({ printer }: CoreDependencies, printout: Printout): Promise<void> {
  await printer.printHtml(await renderHtml(printout));
}

export async function shareAsPdf({ printer, files }: CoreDependencies, printout: Printout): Promise<void> {
  const textHeight = sumBy([...printout.sections.flat(), ...printout.footer], estimateLineHeight);
  const height = MARGINS_HEIGHT + textHeight + (printout.verificationUrl ? QR_CODE_HEIGHT : 0);
  const bytes = await printer.renderPdf(await renderHtml(printout), { width: PAGE_WIDTH, height });
  await files.shareFile({ name: printout.fileName, mimeType: 'application/pdf', bytes });
}
