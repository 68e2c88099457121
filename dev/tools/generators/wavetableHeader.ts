import {
  computeKeyFrame,
  WAVETABLE_FAMILIES,
  WAVETABLE_FRAME_COUNT,
  WAVETABLE_HARMONIC_COUNT,
  type WavetableFamily,
} from '@/domain/patch/wavetables';

import { createEngineHeader, formatIntegerConstants } from './cppSyntax';
import type { GeneratedFile } from './generatedFile';

const AMPLITUDE_SCALE = 32768;

function formatKeyFrame(family: WavetableFamily, frameIndex: number): string {
  const values = computeKeyFrame(family, frameIndex).map((value) => Math.round(value * AMPLITUDE_SCALE));
  while (values.at(-1) === 0) values.pop();
  return `    {${values.join(',')}},\n`;
}

function formatFamily(family: WavetableFamily): string {
  const frames = Array.from({ length: WAVETABLE_FRAME_COUNT }, (_, index) => formatKeyFrame(family, index));
  return `  {{  // ${family}\n${frames.join('')}  }},\n`;
}

export function generateWavetableHeader(): GeneratedFile {
  return createEngineHeader(
    'wavetable_spectra.h',
    ['<array>', '<cstdint>'],
    [
      '// src/domain/patch/wavetables.ts defines these spectra.',
      formatIntegerConstants({
        wavetableFamilyCount: WAVETABLE_FAMILIES.length,
        wavetableFrameCount: WAVETABLE_FRAME_COUNT,
        wavetableHarmonicCount: WAVETABLE_HARMONIC_COUNT,
        wavetableAmplitudeScale: AMPLITUDE_SCALE,
      }),
      'using WavetableSpectra = std::array<std::array<std::int16_t, kWavetableHarmonicCount>, kWavetableFrameCount>;',
      `inline constexpr std::array<WavetableSpectra, kWavetableFamilyCount> kWavetableSpectra = {{\n${WAVETABLE_FAMILIES.map(formatFamily).join('')}}};`,
    ],
  );
}
