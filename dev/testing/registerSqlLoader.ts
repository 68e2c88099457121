// Lets tsx and Playwright import drizzle's .sql migrations, as babel-plugin-inline-import does for the app.
import { readFileSync } from 'node:fs';

require.extensions['.sql'] = (module, filePath) => {
  module.exports = readFileSync(filePath, 'utf8');
};
