import { KEY_MAPPINGS, Limit, MessageType, QUALITY_MODES, SettingId } from '@/domain/engine/protocol';
import { TELEMETRY_FIELD_LENGTHS, TELEMETRY_LENGTH, TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';

import { createEngineHeader, formatEnum, formatIndexEnum, formatIntegerConstants } from './cppSyntax';
import type { GeneratedFile } from './generatedFile';

export function generateProtocolHeader(): GeneratedFile {
  return createEngineHeader(
    'protocol.h',
    ['<cstdint>'],
    [
      '// src/domain/engine/protocol.ts and telemetry.ts document these values.',
      formatEnum('MessageType', MessageType),
      formatEnum('SettingId', SettingId),
      formatIndexEnum('QualityMode', QUALITY_MODES),
      formatIndexEnum('KeyMapping', KEY_MAPPINGS),
      formatIntegerConstants(Limit),
      'namespace telemetry {',
      formatIntegerConstants({ length: TELEMETRY_LENGTH }),
      formatIntegerConstants(TELEMETRY_OFFSETS, 'Offset'),
      formatIntegerConstants(TELEMETRY_FIELD_LENGTHS, 'Length'),
      '}  // namespace telemetry',
    ],
  );
}
