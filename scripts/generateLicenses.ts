// Writes the third-party notices that About shows, from the packages in the phone bundles.

import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

import { readBundleSources } from './readBundleSources';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/components/about/licenses.json');
const PACKAGE_DIRECTORY_PATTERN = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;
/** The sentence at which the terms that every MIT licence shares begin. */
const MIT_TERMS_PATTERN =
  /Permission is hereby granted, free of charge, to any person obtaining a copy of this software[^]*IN THE SOFTWARE\.?$/;

interface Notice {
  packages: string[];
  license: string;
  text: string;
}

/** Libraries that the native build links, and that therefore are in no JavaScript bundle. */
const NATIVE_NOTICES: Notice[] = [
  {
    packages: ['Google ML Kit'],
    license: 'ML Kit Terms of Service',
    text: 'Copyright Google LLC. Used under the terms at https://developers.google.com/ml-kit/terms',
  },
  {
    packages: ['AndroidX', 'CameraX', 'Kotlin'],
    license: 'Apache-2.0',
    text: 'Copyright The Android Open Source Project and JetBrains s.r.o. Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0',
  },
];

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps to a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readNotice(packageDirectory: string): Notice {
  const directory = path.join(PROJECT_DIRECTORY, packageDirectory);
  const manifest: { name: string; license: string; author?: string | { name: string } } =
    JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const fontLicensePath = path.join(directory, 'LICENSE_FONT');
  if (existsSync(fontLicensePath)) {
    return {
      packages: [manifest.name],
      license: 'OFL-1.1',
      text: unwrapParagraphs(readFileSync(fontLicensePath, 'utf8')),
    };
  }
  const fileName = readdirSync(directory).find((name) => /^licen[sc]e/i.test(name));
  const authorName =
    typeof manifest.author === 'string'
      ? manifest.author.replace(/ [<(].*/, '')
      : manifest.author?.name;
  const text =
    fileName === undefined
      ? `Copyright ${authorName ?? `the authors of ${manifest.name}`}`
      : readFileSync(path.join(directory, fileName), 'utf8');
  return { packages: [manifest.name], license: manifest.license, text: unwrapParagraphs(text) };
}

/** Returns one notice for all MIT packages: each copyright line, and the shared terms once. */
function mergeMitNotices(notices: Notice[]): Notice {
  const terms = notices.map(({ text }) => MIT_TERMS_PATTERN.exec(text)?.[0]).find(Boolean);
  const copyrights = notices.map(
    ({ packages, text }) =>
      `${packages[0]}\n${text
        .replace(MIT_TERMS_PATTERN, '')
        .replace(/^(The )?MIT Licen[sc]e( \(MIT\))?/i, '')
        .trim()}`,
  );
  return {
    packages: notices.flatMap(({ packages }) => packages),
    license: 'MIT',
    text: [...copyrights, terms].join('\n\n'),
  };
}

const bundledDirectories = [...readBundleSources('android'), ...readBundleSources('ios')].flatMap(
  (source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[1] ?? [],
);
const directDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
const notices = [...new Set([...directDirectories, ...bundledDirectories])].map(readNotice);
const mitNotice = mergeMitNotices(notices.filter(({ license }) => license === 'MIT'));
const otherNotices = notices.filter(({ license }) => license !== 'MIT');

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify([mitNotice, ...otherNotices, ...NATIVE_NOTICES], null, 2)}\n`,
);
