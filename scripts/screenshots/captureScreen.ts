import path from 'node:path';
import type { Page } from 'playwright-core';
import type { Language } from '@/domain/settings';
import { uk } from '@/locales/uk';
import { findLayoutFaults } from './findLayoutFaults';

export interface Variant {
  language: Language;
  viewport: { width: number; height: number };
  fontScale: number;
  pixelRatio: number;
  /** Also saves each scrolling screen at its full height. */
  isFullHeight: boolean;
  outputDirectory: string;
}

const ANIMATION_DURATION_MS = 450;
const MAX_FULL_HEIGHT = 3000;

/** The browser ignores the phone's font setting, so this scales the rendered text as the phone would. */
function scaleFonts(fontScale: number): void {
  const selector = '[dir=auto]:not([aria-hidden], [data-testid=unscaled-text], [data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
    element.dataset.scaled = 'true';
  }
}

function measureOverflow(): number {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => element.clientHeight > 0 && ['auto', 'scroll'].includes(getComputedStyle(element).overflowY),
  );
  const topView = scrollViews.at(-1);
  return topView ? topView.scrollHeight - topView.clientHeight : 0;
}

/** Saves the screen as `name`.png and checks its layout. */
export async function captureScreen(
  page: Page,
  { viewport, fontScale, isFullHeight, outputDirectory }: Variant,
  name: string,
) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (fontScale !== 1) await page.evaluate(scaleFonts, fontScale);
  const filePath = path.join(outputDirectory, `${name}.png`);
  await page.screenshot({ path: filePath });
  const layoutFaults = await page.evaluate(findLayoutFaults, Object.keys(uk));

  const overflow = isFullHeight ? await page.evaluate(measureOverflow) : 0;
  if (overflow > 0) {
    await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + overflow, MAX_FULL_HEIGHT) });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.full.png`) });
    await page.setViewportSize(viewport);
  }
  return { filePath, layoutFaults };
}
