import { encodePatch, encodeTuning, type Message } from '@/domain/engine/messages';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import type { Preset } from '@/domain/presets/preset';
import { restoreTuning } from '@/domain/presets/storedTuning';
import { computeTuningTable } from '@/domain/tuning/pitch';

import { createEngineHeader } from './cppSyntax';
import type { GeneratedFile } from './generatedFile';

const PRESET_STRUCT = `struct FactoryPreset {
  const char* name;
  std::span<const double> patchMessage;
  // Empty if the preset has no tuning.
  std::span<const double> tuningMessage;
};`;

// Math.pow and Math.log may differ in their last bit between JavaScript engines.
const SIGNIFICANT_DIGIT_COUNT = 13;

function formatWord(word: number): string {
  if (Number.isNaN(word)) return 'std::numeric_limits<double>::quiet_NaN()';
  return String(Number(word.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

function formatMessage(name: string, message: Message): string {
  return `inline constexpr std::array<double, ${message.length}> ${name} = {${message.map(formatWord).join(', ')}};`;
}

function encodePresetTuning({ name, tuning: source }: Preset): Message {
  if (source === null) return [];
  const tuning = restoreTuning(source);
  if (tuning === null) throw new RangeError(`factory preset name=${name} has invalid tuning id=${source.id}`);
  return encodeTuning(computeTuningTable(tuning, source.referencePitchHz));
}

/** Compiles the factory presets for the host's preset menu, which works with no JavaScript running. */
export function generateFactoryPresetHeader(): GeneratedFile {
  const messages = FACTORY_PRESETS.flatMap((preset, index) => [
    formatMessage(`kFactoryPatch${index}`, encodePatch(preset.patch)),
    formatMessage(`kFactoryTuning${index}`, encodePresetTuning(preset)),
  ]);
  const rows = FACTORY_PRESETS.map(
    ({ name }, index) => `  {${JSON.stringify(name)}, kFactoryPatch${index}, kFactoryTuning${index}},\n`,
  );
  return createEngineHeader(
    'factory_presets.h',
    ['<array>', '<limits>', '<span>'],
    [
      PRESET_STRUCT,
      messages.join('\n'),
      `inline constexpr std::array<FactoryPreset, ${rows.length}> kFactoryPresets = {{\n${rows.join('')}}};`,
    ],
  );
}
