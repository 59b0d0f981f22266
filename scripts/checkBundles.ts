// Fails if a phone bundle contains anything but the app and its libraries.

import { readBundleSources } from './readBundleSources';

const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|benchmarks|scripts)\/|^\/src\/.*(\/testing\/|\.test\.)|\/react-(dom|native-web)\//;

for (const platform of ['android', 'ios'] as const) {
  const sources = readBundleSources(platform);
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} bundle lacks /src/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
