import { formatValue } from '@/domain/patch/formatValue';
import { PARAMETERS } from '@/domain/patch/parameters';
import { denormalizeValue } from '@/domain/patch/parameterValue';

import { createEngineHeader, formatFloat } from './cppSyntax';
import type { GeneratedFile } from './generatedFile';

const CASE_STRUCT = `struct DisplayStringCase {
  int address;
  float value;
  const char* text;
};`;

const NORMALIZED_VALUES = [0, 0.037, 0.31, 0.5, 0.83, 1];
const SIGNIFICANT_DIGIT_COUNT = 5;

/** Lists the app's display strings, so that a test holds the host's strings to the same text. */
export function generateDisplayStringHeader(): GeneratedFile {
  const rows = PARAMETERS.map((parameter) => {
    const values = NORMALIZED_VALUES.map((normalizedValue) =>
      Number(denormalizeValue(parameter, normalizedValue).toPrecision(SIGNIFICANT_DIGIT_COUNT)),
    );
    return [...new Set(values)].map((value) => {
      const text = JSON.stringify(formatValue(parameter, Math.fround(value)));
      return `{${parameter.address}, ${formatFloat(value)}, ${text}},`;
    });
  });
  const lines = rows.map((row) => `  ${row.join(' ')}\n`).join('');
  return createEngineHeader(
    'display_string_cases.h',
    ['<array>'],
    [
      CASE_STRUCT,
      `inline constexpr std::array<DisplayStringCase, ${rows.flat().length}> kDisplayStringCases = {{\n${lines}}};`,
    ],
  );
}
