// Collects the license of every package that the app ships. Packages with the same terms share one copy.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { LicenseCatalog } from '@/screens/settings/licenseCatalog';

import type { GeneratedFile } from './generatedFile';
import { NATIVE_COMPONENTS, type Component } from './nativeComponents';

/** Dependencies of shipped packages that only build or debug the app. The walk does not enter them. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^expo-(build-properties|dev-client|modules-autolinking)$/,
  /^(commander|convert-source-map|metro-source-map|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

interface Manifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

const COPYRIGHT_LINE = /^\s*(copyright (\(c\)|©|\d{4}).*)$/gim;
const TITLE_LINE = /^[\s#(]*(the )?(mit|isc) license\)?( \(mit\))?\s*$/gim;

/** Separates the copyright lines, and unwraps the paragraphs so that they flow on any screen. */
function readLicenseFile(path: string): { copyright: string; terms: string } {
  const text = readFileSync(path, 'utf8').replaceAll('\r', '');
  const paragraphs = text
    .replace(COPYRIGHT_LINE, '')
    .replace(TITLE_LINE, '')
    .replace(/^-{4,}$/gm, '')
    .split(/\n\s*\n/);
  return {
    copyright: [...text.matchAll(COPYRIGHT_LINE)].map((match) => match[1].trim()).join('\n'),
    terms: paragraphs
      .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
      .filter(Boolean)
      .join('\n\n'),
  };
}

function readManifest(packageDirectory: string): Manifest {
  return JSON.parse(readFileSync(join(packageDirectory, 'package.json'), 'utf8'));
}

function resolvePackageDirectory(name: string, fromDirectory: string): string {
  const candidate = join(fromDirectory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (fromDirectory === '.') throw new Error(`package name=${name} is not installed`);
  return resolvePackageDirectory(name, dirname(fromDirectory));
}

function listShippedPackageDirectories(): string[] {
  const directories = new Set(['.']);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (!BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name)))
        directories.add(resolvePackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

function readPackageComponent(packageDirectory: string): Component {
  const { name, license, author } = readManifest(packageDirectory);
  const fileName = readdirSync(packageDirectory)
    .sort()
    .find((entry) => /^licen[cs]e/i.test(entry));
  if (fileName) return { name, license, ...readLicenseFile(join(packageDirectory, fileName)) };
  const authorName = typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name;
  return { name, license, copyright: authorName ? `Copyright ${authorName}` : '' };
}

function findCommonTerms({ name, license }: Component): string {
  const paths: Record<string, string | undefined> = {
    MIT: 'node_modules/react/LICENSE',
    'Apache-2.0': 'node_modules/typescript/LICENSE.txt',
    ISC: 'node_modules/semver/LICENSE',
    'BSD-3-Clause': 'dev/tools/generators/licenseTexts/BSD-3-Clause.txt',
    'BSL-1.0': 'dev/tools/generators/licenseTexts/BSL-1.0.txt',
  };
  const path = paths[license];
  if (!path)
    throw new Error(`component name=${name} has no license file, and license=${license} has no common text`);
  return readLicenseFile(path).terms;
}

export function generateLicenseCatalog(): GeneratedFile {
  const fontLicense = readLicenseFile('node_modules/@expo-google-fonts/inter/LICENSE_FONT');
  const components: Component[] = [
    { name: 'Inter', license: 'OFL-1.1', ...fontLicense },
    ...NATIVE_COMPONENTS,
    ...listShippedPackageDirectories().map(readPackageComponent),
  ];
  const uniqueComponents = [...new Map(components.map((component) => [component.name, component])).values()];
  const getSortKey = ({ name }: Component) => name.replace('@', '');
  uniqueComponents.sort((first, second) => getSortKey(first).localeCompare(getSortKey(second), 'en'));

  const componentTerms = uniqueComponents.map((component) => component.terms ?? findCommonTerms(component));
  const terms = [...new Set(componentTerms)];
  const catalog: LicenseCatalog = {
    notices: uniqueComponents.map(({ name, license, copyright }, index) => ({
      name,
      license,
      copyright,
      termsIndex: terms.indexOf(componentTerms[index]),
    })),
    terms,
  };
  return {
    path: 'src/screens/settings/generated/licenses.json',
    text: `${JSON.stringify(catalog, null, 1)}\n`,
  };
}
