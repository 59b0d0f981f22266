import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.join(__dirname, '../dist/_expo/static/js');

/** Returns the source paths in the bundle for `platform` that `npm run export:phone` wrote. */
export function readBundleSources(platform: 'android' | 'ios'): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (mapName === undefined) throw new Error(`${directory} contains no source map`);
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(path.join(directory, mapName), 'utf8'),
  );
  return sourceMap.sources;
}
