// Checks the output of `npm run bundle`: each phone bundle has the production adapters and nothing meant for development.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts|node_modules\/sql\.js)\//;

for (const platform of ['android', 'ios']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `no .hbc bundle in ${directory}`);
  const bundlePath = path.join(directory, bundleName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  assert(sources.includes('/platform/database.ts'), `the ${platform} bundle lacks /platform/database.ts`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} sources, ${(statSync(bundlePath).size / 1e6).toFixed(1)} MB of bytecode`);
}
