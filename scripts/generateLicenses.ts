/** Writes the copyright notice of each runtime package, and one copy of each license text. */
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {rollup, sort} from 'd3-array';

import type {LicenseCatalog, PackageNotice} from 'content/about/licenses';

const OUTPUT_PATH = 'assets/data/licenses.json';
const MAX_OUTPUT_BYTES = 60_000;
/** Build tools that runtime packages depend on. The app contains neither them nor their dependencies. */
const BUILD_TOOL_PATTERNS = [
  /^(@types|@jest|@bacons)\/(?!apple-targets)/,
  /^@babel\/(?!runtime)/,
  /^@expo\/(?!vector-icons|log-box|dom-webview)/,
  /^@react-native\/(?!assets|js-polyfills|normalize-colors|virtualized-lists)/,
  /^(babel-|jest-|hermes-|metro(?!-runtime))/,
  /^(chalk|commander|glob|tinyglobby|yargs)$/,
];
/** The package whose file supplies the text, where the first package with that license has an unsuitable one. */
const TEXT_SOURCES: Record<string, string> = {MIT: 'react', ISC: 'd3-array'};
/** For packages whose manifest has no `license` field. */
const DECLARED_LICENSES: Record<string, string> = {suncalc: 'BSD-2-Clause'};
const COPYRIGHT_PATTERN = /^ *Copyright (?:\(c\)|©|\d{4}).*$/gim;

interface LockEntry {
  license?: string;
  dependencies?: Record<string, string>;
}

interface LicensedPackage extends PackageNotice {
  text: string;
}

const lockEntries = (JSON.parse(readFileSync('package-lock.json', 'utf8')) as {packages: Record<string, LockEntry>})
  .packages;

/** Follows Node's resolution: the nearest node_modules directory above `parentPath` that contains `name`. */
function resolvePackagePath(name: string, parentPath: string): string {
  const path = `${parentPath && `${parentPath}/`}node_modules/${name}`;
  return path in lockEntries || parentPath === ''
    ? path
    : resolvePackagePath(name, parentPath.slice(0, Math.max(0, parentPath.lastIndexOf('/node_modules/'))));
}

/** Returns the directory of each runtime package by its name. */
function findRuntimePackages(): Map<string, string> {
  const pathsByName = new Map([['', '']]);
  // A Map iterator also visits the entries that the loop adds.
  for (const path of pathsByName.values()) {
    Object.keys(lockEntries[path].dependencies ?? {})
      .filter(name => !pathsByName.has(name) && !BUILD_TOOL_PATTERNS.some(pattern => pattern.test(name)))
      .forEach(name => pathsByName.set(name, resolvePackagePath(name, path)));
  }
  pathsByName.delete('');
  return pathsByName;
}

function readLicenseFile(directory: string, license: string): string {
  const filePattern = license === 'OFL-1.1' ? /^license_font/i : /^licen[cs]e/i;
  const fileName = readdirSync(directory).find(name => filePattern.test(name));
  return fileName ? readFileSync(join(directory, fileName), 'utf8').replaceAll('\r', '') : '';
}

function readAuthor(directory: string): string {
  const {author} = JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as {
    author?: string | {name: string};
  };
  const name = typeof author === 'object' ? author.name : author;
  return name ? `By ${name}` : '';
}

/** Returns one entry for each license of an `AND` expression, and the first alternative of an `OR` expression. */
function readPackage(name: string, directory: string): LicensedPackage[] {
  const expression = lockEntries[directory].license ?? DECLARED_LICENSES[name];
  if (!expression) {
    throw new Error(`package ${name} declares no license; add it to DECLARED_LICENSES`);
  }
  const licenses = expression.replace(/[()]| OR .*/g, '').split(' AND ');
  return licenses.map(license => {
    const text = readLicenseFile(directory, license);
    const copyrightLines = text.match(COPYRIGHT_PATTERN)?.map(line => line.trim());
    return {name, license, copyright: copyrightLines?.join('\n') ?? readAuthor(directory), text};
  });
}

/** Removes the copyright lines, which each notice has, and the line breaks inside paragraphs. */
function selectLicenseText(packages: LicensedPackage[]): string {
  const {license} = packages[0];
  const source = packages.find(({name}) => name === TEXT_SOURCES[license]) ?? packages.find(({text}) => text !== '');
  if (!source) {
    throw new Error(`no package has a file with the text of license ${license}`);
  }
  const paragraphs = source.text
    .replace(COPYRIGHT_PATTERN, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map(paragraph => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

const packages = sort(
  [...findRuntimePackages()].flatMap(([name, directory]) => readPackage(name, directory)),
  ({license}) => license,
  ({name}) => name,
);
const catalog: LicenseCatalog = {
  notices: packages.map(({text, ...notice}) => notice),
  texts: Object.fromEntries(rollup(packages, selectLicenseText, ({license}) => license)),
};
const json = JSON.stringify(catalog);
const byteCount = Buffer.byteLength(json);
if (byteCount > MAX_OUTPUT_BYTES) {
  throw new Error(`${OUTPUT_PATH} would have ${byteCount} bytes; MAX_OUTPUT_BYTES is ${MAX_OUTPUT_BYTES}`);
}
writeFileSync(OUTPUT_PATH, json);
console.log(`Wrote ${packages.length} notices (${byteCount} bytes) to ${OUTPUT_PATH}`);
