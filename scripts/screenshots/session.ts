import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import type { RootRoutes } from '@/app/navigation/routes';
import type { DemoName } from '@/dev/demo/loadDemo';
import type { Language } from '@/domain/settings';
import { i18n } from '@/locales/i18n';

export interface Variant {
  language: Language;
  viewport: { width: number; height: number };
  fontScale: number;
  /** Also saves each scrolling screen at its full height. */
  isFullHeight: boolean;
  outputDirectory: string;
}

type Role = Parameters<Page['getByRole']>[0];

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

async function captureScreen(
  page: Page,
  { viewport, fontScale, isFullHeight, outputDirectory }: Variant,
  name: string,
) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  if (fontScale !== 1) await page.evaluate(scaleFonts, fontScale);
  const filePath = path.join(outputDirectory, `${name}.png`);
  await page.screenshot({ path: filePath });

  const overflow = isFullHeight ? await page.evaluate(measureOverflow) : 0;
  if (overflow > 0) {
    await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + overflow, MAX_FULL_HEIGHT) });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: path.join(outputDirectory, `${name}.full.png`) });
    await page.setViewportSize(viewport);
  }
  return filePath;
}

/** Opens a fresh install of the preview, and returns the steps that a flow is written in. */
export async function openSession(browser: Browser, url: string, variant: Variant) {
  const page = await browser.newPage({
    viewport: variant.viewport,
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Kyiv',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.setDefaultTimeout(60_000);

  // A development build connects to Metro for reloads, and a static export has no Metro.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  // tsx wraps named functions in __name(), which the page needs in order to evaluate them.
  await page.addInitScript('window.__name = (target) => target');

  return {
    page,
    consoleErrors,
    t: i18n.getFixedT(variant.language),
    async launchApp() {
      await page.goto(url);
      await page.addStyleTag({ content: '[data-testid=dev-menu-handle] { display: none }' });
      await page.waitForFunction(() => 'preview' in window);
      await page.evaluate((language) => window.preview.setLanguage(language), variant.language);
    },
    /** Resolves to the id of the demo's profile. */
    async loadDemo(name: DemoName) {
      const profileId = await page.evaluate((demoName) => window.preview.loadDemo(demoName), name);
      await page.getByRole('tablist').waitFor();
      return profileId;
    },
    setDate: (date: string) => page.evaluate((today) => window.preview.setDate(today), date),
    openScreen: <Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]) =>
      page.evaluate((payload) => window.preview.navigationRef.dispatch({ type: 'NAVIGATE', payload }), {
        name,
        params,
      } as object),
    pressControl: (name: string | RegExp, role: Role = 'button') => page.getByRole(role, { name }).last().click(),
    fillField: (label: string, text: string) => page.getByLabel(label, { exact: true }).last().fill(text),
    waitForText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last().waitFor(),
    /** Answers the file picker that `openPicker` opens. */
    async pickFile(file: Parameters<Page['setInputFiles']>[1], openPicker: () => Promise<unknown>) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(file);
    },
    /** Resolves to the path of the image. */
    captureScreen: (name: string) => captureScreen(page, variant, name),
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
