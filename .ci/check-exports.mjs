// Fails unless each platform's bundle in the given export directory exists and has no module from dev/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const [exportDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android', 'web']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources);

  if (!sources.includes('/src/registerApp.tsx')) {
    throw new Error(`The source map for platform=${platform} does not list /src/registerApp.tsx.`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0)
    throw new Error(`The bundle for platform=${platform} contains ${devSources.join(', ')}.`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
