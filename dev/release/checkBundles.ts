import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { FONTS } from '@/lib/theme/tokens';

import { APP_DIRECTORY, runExpo } from './expoCli';

const MAX_BUNDLE_BYTES = 7_000_000;
const EXPECTED_FONTS = [...Object.values(FONTS), 'Ionicons'].sort();
/** Source map paths start at the repository root. */
const PRODUCT_SOURCE_PATTERN = /^\/(apps\/mobile|packages|node_modules)\//;
const DEV_PACKAGE_PATTERN = /\/node_modules\/(@arrivo\/dev-|expo-dev-|react-native-web\/|react-dom\/)/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

function readJson<Value>(...pathSegments: string[]): Value {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8')) as Value;
}

function checkSources(platform: string, bundlePath: string): void {
  // Metro's generated modules, such as its prelude, have no absolute path.
  const files = readJson<{ sources: string[] }>(`${bundlePath}.map`).sources.filter((source) => source.startsWith('/'));
  assert.ok(files.includes('/apps/mobile/index.ts'), `the ${platform} source map does not list the production entry`);
  const devFiles = files.filter(
    (file) => !PRODUCT_SOURCE_PATTERN.test(file) || DEV_PACKAGE_PATTERN.test(file) || /\.test\.tsx?$/.test(file),
  );
  assert.deepEqual(devFiles, [], `the ${platform} bundle holds dev files: ${devFiles.join(', ')}`);
}

function checkFonts(outputDirectory: string): void {
  const assets = Object.values(
    readJson<Record<string, { name: string; type: string }>>(outputDirectory, 'assetmap.json'),
  );
  const fonts = new Set(assets.filter((asset) => ['ttf', 'otf'].includes(asset.type)).map((asset) => asset.name));
  assert.deepEqual([...fonts].sort(), EXPECTED_FONTS);
}

/** Exports the production Hermes bundles into `outputDirectory`, and checks their sources, sizes and fonts. */
export function checkBundles(outputDirectory: string): void {
  // Hermes's compiler ships for Linux on x64 only, so elsewhere on Linux the minified JavaScript is checked.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--source-maps', '--dump-assetmap', '--output-dir', outputDirectory];
  runExpo(APP_DIRECTORY, ['export', ...options, ...(hasCompiler ? [] : ['--no-bytecode'])]);

  const { fileMetadata } = readJson<ExportMetadata>(outputDirectory, 'metadata.json');
  assert.deepEqual(Object.keys(fileMetadata).sort(), ['android', 'ios']);
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = path.join(outputDirectory, bundle);
    const { size } = statSync(bundlePath);
    console.log(`${platform}: ${path.extname(bundle)} bundle of ${(size / 1e6).toFixed(2)} MB`);
    checkSources(platform, bundlePath);
    assert.ok(size < MAX_BUNDLE_BYTES, `the ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, got ${size}`);
  }
  checkFonts(outputDirectory);
}
