// Renders every PNG in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { launchBrowser } from './launchBrowser';

const BACKGROUND = 'background: linear-gradient(135deg, #1F1612 35%, #6B4718);';
const MONOCHROME = '--rod: #FFF; --bead: #FFF;';

/** `markScale` keeps the adaptive icons inside Android's safe zone. */
const ICONS = [
  { name: 'icon', size: 1024, markScale: 1.05, style: BACKGROUND },
  { name: 'logo', size: 256, markScale: 1.05, style: BACKGROUND },
  { name: 'splash', size: 512, markScale: 1.05, style: `${BACKGROUND} border-radius: 24%;` },
  { name: 'adaptive-icon', size: 1024, markScale: 0.75, style: '' },
  { name: 'monochrome-icon', size: 1024, markScale: 0.75, style: MONOCHROME },
  { name: 'notification-icon', size: 96, markScale: 1.5, style: MONOCHROME },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await launchBrowser();
  for (const { name, size, markScale, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } div { overflow: hidden; ${style} } svg { display: block; scale: ${markScale} }</style><div>${mark}</div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
