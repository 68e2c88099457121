import { GENERATED_NOTICE, type GeneratedFile } from './generatedFile';

export function formatConstantName(id: string): string {
  return `k${id[0].toUpperCase()}${id.slice(1)}`;
}

export function formatFloat(value: number): string {
  return Number.isInteger(value) ? `${value}.0F` : `${value}F`;
}

export function formatEnum(name: string, values: Record<string, number>): string {
  const enumerators = Object.entries(values).map(
    ([id, value]) => `  ${formatConstantName(id)} = ${value},\n`,
  );
  return `enum class ${name} : std::uint8_t {\n${enumerators.join('')}};`;
}

export function formatIndexEnum(name: string, ids: readonly string[]): string {
  return formatEnum(name, Object.fromEntries(ids.map((id, index) => [id, index])));
}

export function formatIntegerConstants(values: Record<string, number>, suffix = ''): string {
  return Object.entries(values)
    .map(([id, value]) => `inline constexpr int ${formatConstantName(id)}${suffix} = ${value};`)
    .join('\n');
}

export function createEngineHeader(
  fileName: string,
  includes: string[],
  declarations: string[],
): GeneratedFile {
  const includeLines = includes.map((include) => `#include ${include}`).join('\n');
  const blocks = [
    `${GENERATED_NOTICE}\n#pragma once`,
    includeLines,
    'namespace synth {',
    ...declarations,
    '}  // namespace synth\n',
  ];
  return { path: `modules/synth/engine/generated/${fileName}`, text: blocks.join('\n\n') };
}
