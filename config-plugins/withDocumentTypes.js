const SCALA_TYPES = [
  { extension: 'scl', description: 'Scala scale' },
  { extension: 'kbm', description: 'Scala keyboard mapping' },
];

function createInfoPlistEntries(bundleIdentifier) {
  const declarations = SCALA_TYPES.map(({ extension, description }) => ({
    UTTypeIdentifier: `${bundleIdentifier}.${extension}`,
    UTTypeDescription: description,
    UTTypeConformsTo: ['public.plain-text'],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
  }));
  const createDocumentType = (name, identifier) => ({
    CFBundleTypeName: name,
    CFBundleTypeRole: 'Viewer',
    LSHandlerRank: 'Alternate',
    LSItemContentTypes: [identifier],
  });
  return {
    UTImportedTypeDeclarations: declarations,
    CFBundleDocumentTypes: [
      ...declarations.map((type) => createDocumentType(type.UTTypeDescription, type.UTTypeIdentifier)),
      createDocumentType('Microtonal sounds', 'public.json'),
    ],
    // The app receives a copy, so it needs no access to the original's location.
    LSSupportsOpeningDocumentsInPlace: false,
  };
}

function createIntentFilters() {
  const dataLists = [
    // A content URI often hides the file name, and Android gives .scl and .kbm the generic type.
    ['application/json', 'application/octet-stream'].map((mimeType) => ({ scheme: 'content', mimeType })),
    SCALA_TYPES.map(({ extension }) => ({
      scheme: 'content',
      host: '*',
      mimeType: '*/*',
      pathPattern: `.*\\\\.${extension}`,
    })),
  ];
  return dataLists.map((data) => ({ action: 'VIEW', category: ['DEFAULT'], data }));
}

/** Lets other apps open .scl, .kbm and preset files in this one. */
module.exports = function withDocumentTypes(config) {
  config.ios.infoPlist = { ...config.ios.infoPlist, ...createInfoPlistEntries(config.ios.bundleIdentifier) };
  config.android.intentFilters = createIntentFilters();
  return config;
};
