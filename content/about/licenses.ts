export interface PackageNotice {
  name: string;
  /** An SPDX identifier, and a key of `LicenseCatalog.texts`. */
  license: string;
  /** Empty when the package states neither a copyright nor an author. */
  copyright: string;
}

/** Written by scripts/generateLicenses.ts. */
export interface LicenseCatalog {
  /** Sorted by license, then by name. */
  notices: PackageNotice[];
  texts: Record<string, string>;
}

/** Evaluates the catalog on the first call, not at launch. */
export function loadLicenseCatalog(): LicenseCatalog {
  return require('assets/data/licenses.json') as LicenseCatalog;
}
