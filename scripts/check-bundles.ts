import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findBundleViolations } from './bundle-rules';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist/release');
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Content>(outputPath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, outputPath), 'utf8'));
}

function getByteCount(outputPath: string): number {
  return statSync(path.join(OUTPUT_DIRECTORY, outputPath)).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' }, stdio: 'inherit' },
);

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { bundle, assets } = fileMetadata[platform];
  const byteCount = getByteCount(bundle);
  const assetByteCount = assets.reduce((sum, asset) => sum + getByteCount(asset.path), 0);
  console.log(
    `${platform}: Hermes bundle ${formatMegabytes(byteCount)}, assets ${formatMegabytes(assetByteCount)}`,
  );

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  for (const violation of findBundleViolations({ byteCount, sourcePaths: sources })) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
