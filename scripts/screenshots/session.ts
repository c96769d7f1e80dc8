import type { Browser, Page } from 'playwright-core';
import type { RootRoutes } from '@/app/navigation/routes';
import type { DemoName } from '@/dev/demo/loadDemo';
import { i18n } from '@/locales/i18n';
import { captureScreen, type Variant } from './captureScreen';

type Role = Parameters<Page['getByRole']>[0];

/** Opens a fresh install of the preview, and returns the steps that a flow is written in. */
export async function openSession(browser: Browser, url: string, variant: Variant) {
  const page = await browser.newPage({
    viewport: variant.viewport,
    deviceScaleFactor: variant.pixelRatio,
    timezoneId: 'Europe/Kyiv',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.setDefaultTimeout(60_000);

  // A development build connects to Metro for reloads, and a static export has no Metro.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  // tsx wraps named functions in __name(), which the page needs in order to evaluate them.
  await page.addInitScript('window.__name = (target) => target');

  return {
    page,
    errors,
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
    /** Waits for a toast with `text` to appear and leave, since it covers the header meanwhile. */
    async waitForToastToHide(text: string) {
      await page.locator('[data-testid=toast]:not([aria-hidden=true])', { hasText: text }).last().waitFor();
      await page.locator('[data-testid=toast]:not([aria-hidden=true])').last().waitFor({ state: 'detached' });
    },
    /** Answers the file picker that `openPicker` opens. */
    async pickFile(file: Parameters<Page['setInputFiles']>[1], openPicker: () => Promise<unknown>) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(file);
    },
    /** Resolves to the path of the image. Layout faults are added to `errors`, and the flow continues. */
    async captureScreen(name: string) {
      const { filePath, layoutFaults } = await captureScreen(page, variant, name);
      errors.push(...new Set(layoutFaults.map((fault) => `${name}: ${fault}`)));
      return filePath;
    },
  };
}

export type Session = Awaited<ReturnType<typeof openSession>>;
