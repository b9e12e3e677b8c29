/** Exports the production bundles, and fails when either holds development code or data. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|e2e|bench|__mocks__|src\/testing)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

const readOutput = <Content>(fileName: string): Content =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--source-maps',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ].concat(PLATFORMS.flatMap((platform) => ['--platform', platform])),
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_RELAY_URL: 'https://relay.example.com' },
  },
);

const { fileMetadata } = readOutput<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) {
  const { sources } = readOutput<{ sources: string[] }>(
    `${fileMetadata[platform].bundle}.map`,
  );
  if (!sources.includes('/index.tsx')) {
    throw new Error(
      `The ${platform} source map does not list the entry /index.tsx`,
    );
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
