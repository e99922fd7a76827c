import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Exports the production bundles and checks that they contain nothing from dev/ or tests/.

/** Text from the demo data and the fake store. JSON modules are absent from a source map. */
const DEV_MARKERS = ['Anna Schneider', 'behavior=fail'];

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `No .hbc file in ${bundleDirectory}`);
  const bytecode = readFileSync(path.join(bundleDirectory, bundleName));
  const { sources } = JSON.parse(
    readFileSync(path.join(bundleDirectory, `${bundleName}.map`), 'utf8'),
  ) as { sources: string[] };

  assert(sources.includes('/index.ts'), `The ${platform} bundle lacks /index.ts`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests)\//.test(source)),
    [],
  );
  assert.deepEqual(
    DEV_MARKERS.filter((marker) => bytecode.includes(marker)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'glowfile-export-'));
try {
  const exportArguments = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...exportArguments, '--output-dir', outputDirectory], {
    stdio: 'inherit',
  });
  checkBundle(outputDirectory, 'ios');
  checkBundle(outputDirectory, 'android');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
