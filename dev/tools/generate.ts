// Writes the generated source files. With --check, fails if one is stale instead.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { generateDisplayStringHeader } from './generators/displayStringHeader';
import { generateFactoryPresetHeader } from './generators/factoryPresetHeader';
import { generateLicenseCatalog } from './generators/licenseCatalog';
import { generateNitroFiles } from './generators/nitroFiles';
import { generateParameterHeader } from './generators/parameterHeader';
import { generateProtocolHeader } from './generators/protocolHeader';
import { generateWavetableHeader } from './generators/wavetableHeader';

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });

const files = [
  generateLicenseCatalog(),
  generateParameterHeader(),
  generateProtocolHeader(),
  generateFactoryPresetHeader(),
  generateDisplayStringHeader(),
  generateWavetableHeader(),
  ...generateNitroFiles(),
];

for (const { path, text } of files) {
  if (existsSync(path) && readFileSync(path, 'utf8') === text) continue;
  if (options.check) {
    console.error(`${path} is stale; run \`npm run generate\``);
    process.exitCode = 1;
  } else {
    writeFileSync(path, text);
  }
}
