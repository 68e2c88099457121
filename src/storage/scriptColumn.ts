import { fromBase64 } from '@exodus/bytes/base64.js';
import { customType } from 'drizzle-orm/sqlite-core';

import type { Script } from '@/domain/engine/script';

/**
 * A script as a blob of float64 words, which are little-endian on every supported processor.
 * Version 1 stored the same bytes as Base64, and those rows remain. SQLite keeps a blob unchanged in a
 * text column, so the declared type stays and the migration copies no take.
 */
export const scriptColumn = customType<{ data: Script; driverData: Uint8Array | string }>({
  dataType: () => 'text',
  // Both directions copy, because a view can start inside its buffer.
  toDriver: (script) => new Uint8Array(script.slice().buffer),
  fromDriver: (value) =>
    new Float64Array(new Uint8Array(typeof value === 'string' ? fromBase64(value) : value).buffer),
});
