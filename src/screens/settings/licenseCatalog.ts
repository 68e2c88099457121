export interface LicenseNotice {
  name: string;
  /** SPDX identifier. */
  license: string;
  copyright: string;
  /** Index into LicenseCatalog.terms. */
  termsIndex: number;
}

/** The format of generated/licenses.json. */
export interface LicenseCatalog {
  notices: LicenseNotice[];
  terms: string[];
}

/** Evaluates the file on the first call, which keeps it off the start-up path. */
export function loadLicenseCatalog(): LicenseCatalog {
  return require('./generated/licenses.json');
}
