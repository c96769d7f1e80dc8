// Usage: npm run screenshots -- [FLOW...] [--width 320|390|430]... [--language uk|en]... [--font-scale 1.3]
//                               [--pixel-ratio 1] [--full-height] [--skip-build] [--jobs COUNT]
// Each file in flows/ exports runFlow(session). The run fails when a flow throws, the page logs an error or a
// captured screen has a layout fault.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { z } from 'zod';
import { LANGUAGES } from '@/domain/settings';
import { launchBrowser } from '../launchBrowser';
import type { Variant } from './captureScreen';
import { buildPreview, servePreview } from './previewServer';
import { openSession, type Session } from './session';

const HEIGHT_BY_WIDTH = { 320: 568, 390: 844, 430: 932 };
const MAX_DEFAULT_JOB_COUNT = 3;
const FLOW_DIRECTORY = path.join(__dirname, 'flows');

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', multiple: true, default: ['390'] },
    language: { type: 'string', multiple: true, default: ['uk'] },
    'font-scale': { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '2' },
    'full-height': { type: 'boolean', default: false },
    'skip-build': { type: 'boolean', default: false },
    jobs: { type: 'string', default: String(Math.min(availableParallelism(), MAX_DEFAULT_JOB_COUNT)) },
  },
});

function listVariants(): Variant[] {
  const widths = z.enum(['320', '390', '430']).array().parse(options.width);
  const languages = z.enum(LANGUAGES).array().parse(options.language);
  const fontScale = Number(options['font-scale']);
  return languages.flatMap((language) =>
    widths.map((width) => ({
      language,
      fontScale,
      viewport: { width: Number(width), height: HEIGHT_BY_WIDTH[width] },
      pixelRatio: Number(options['pixel-ratio']),
      isFullHeight: options['full-height'],
      outputDirectory: `screenshots/${language}-${width}${fontScale === 1 ? '' : `-x${fontScale}`}`,
    })),
  );
}

/** Resolves to the flow's errors. */
async function runFlowVariant(browser: Browser, url: string, flowName: string, variant: Variant): Promise<string[]> {
  const { runFlow }: { runFlow: (session: Session) => Promise<void> } = await import(
    path.join(FLOW_DIRECTORY, `${flowName}.ts`)
  );
  const session = await openSession(browser, url, variant);
  try {
    await session.launchApp();
    await runFlow(session);
    return session.errors;
  } catch (error) {
    await session.captureScreen(`${flowName}-failure`);
    return [...session.errors, String(error)];
  } finally {
    await session.page.close();
  }
}

/** Runs tasks from the shared `queue` until it is empty. Each worker has its own browser, and so its own clipboard. */
async function runWorker(url: string, queue: { flowName: string; variant: Variant }[]): Promise<void> {
  const browser = await launchBrowser();
  for (let task = queue.shift(); task; task = queue.shift()) {
    const { flowName, variant } = task;
    const errors = await runFlowVariant(browser, url, flowName, variant);
    console.log(
      [`${errors.length > 0 ? 'FAIL' : 'ok'} ${flowName} -> ${variant.outputDirectory}`, ...errors].join('\n  '),
    );
    if (errors.length > 0) process.exitCode = 1;
  }
  await browser.close();
}

async function runFlows(): Promise<void> {
  const flowNames =
    positionals.length > 0 ? positionals : readdirSync(FLOW_DIRECTORY).map((file) => path.parse(file).name);
  const queue = listVariants().flatMap((variant) => flowNames.map((flowName) => ({ flowName, variant })));
  const jobCount = Math.min(z.coerce.number().int().positive().parse(options.jobs), queue.length);
  if (!options['skip-build']) buildPreview();
  const { url, stopServer } = await servePreview();
  await Promise.all(Array.from({ length: jobCount }, () => runWorker(url, queue)));
  stopServer();
}

void runFlows();
