import { PARAMETER_KINDS, UNITS } from '@/domain/patch/parameterDefinition';
import {
  ARP_DIVISION_OPTIONS,
  ARP_MODE_OPTIONS,
  DELAY_DIVISION_OPTIONS,
  FILTER_TYPE_OPTIONS,
  LFO_DIVISION_OPTIONS,
  LFO_WAVEFORM_OPTIONS,
  VOICE_MODE_OPTIONS,
  WAVEFORM_OPTIONS,
  type DivisionOption,
  type ParameterOption,
} from '@/domain/patch/parameterOptions';
import { isModulationDestination, PARAMETERS, type Parameter } from '@/domain/patch/parameters';
import { MODULATION_SOURCES } from '@/domain/patch/patch';
import { MAX_ROUTE_COUNT } from '@/domain/patch/routes';

import {
  createEngineHeader,
  formatConstantName,
  formatFloat,
  formatIndexEnum,
  formatIntegerConstants,
} from './cppSyntax';
import type { GeneratedFile } from './generatedFile';

const PARAMETER_INFO_STRUCT = `struct ParameterInfo {
  const char* id;
  int address;
  const char* section;
  const char* name;
  ParameterKind kind;
  Unit unit;
  float min;
  float max;
  float defaultValue;
  bool isLogarithmic;
  float logarithmicOffset;
  bool isAutomatable;
  bool isModulationDestination;
  std::span<const char* const> optionLabels;
};`;

function formatOptionEnum(name: string, options: readonly ParameterOption[]): string {
  return formatIndexEnum(
    name,
    options.map((option) => option.id),
  );
}

function formatBeatCounts(name: string, options: readonly DivisionOption[]): string {
  const beatCounts = options.map((option) => option.beatCount).join(', ');
  return `inline constexpr std::array<double, ${options.length}> ${name} = {${beatCounts}};`;
}

function formatOptionLabels({ id, options }: Parameter): string {
  const labels = options.map((option) => JSON.stringify(option.label)).join(', ');
  return `inline constexpr std::array<const char*, ${options.length}> ${formatConstantName(id)}Labels = {${labels}};`;
}

function formatParameterInfo(parameter: Parameter): string {
  const fields = [
    JSON.stringify(parameter.id),
    parameter.address,
    JSON.stringify(parameter.section),
    JSON.stringify(parameter.name),
    `ParameterKind::${formatConstantName(parameter.kind)}`,
    `Unit::${formatConstantName(parameter.unit)}`,
    ...[parameter.min, parameter.max, parameter.default].map(formatFloat),
    parameter.logarithmicOffset !== null,
    formatFloat(parameter.logarithmicOffset ?? 0),
    parameter.automatable,
    isModulationDestination(parameter),
    parameter.kind === 'choice' ? `${formatConstantName(parameter.id)}Labels` : '{}',
  ];
  return `  {${fields.join(', ')}},\n`;
}

export function generateParameterHeader(): GeneratedFile {
  return createEngineHeader(
    'parameters.h',
    ['<array>', '<cstdint>', '<span>'],
    [
      formatIntegerConstants({
        parameterCount: PARAMETERS.length,
        modulationSourceCount: MODULATION_SOURCES.length,
        maxRouteCount: MAX_ROUTE_COUNT,
      }),
      formatIndexEnum(
        'Parameter',
        PARAMETERS.map((parameter) => parameter.id),
      ),
      formatIndexEnum('ParameterKind', PARAMETER_KINDS),
      formatIndexEnum('Unit', UNITS),
      formatIndexEnum('ModulationSource', MODULATION_SOURCES),
      formatOptionEnum('Waveform', WAVEFORM_OPTIONS),
      formatOptionEnum('FilterType', FILTER_TYPE_OPTIONS),
      formatOptionEnum('LfoWaveform', LFO_WAVEFORM_OPTIONS),
      formatOptionEnum('ArpMode', ARP_MODE_OPTIONS),
      formatOptionEnum('VoiceMode', VOICE_MODE_OPTIONS),
      formatBeatCounts('kArpDivisionBeatCounts', ARP_DIVISION_OPTIONS),
      formatBeatCounts('kDelayDivisionBeatCounts', DELAY_DIVISION_OPTIONS),
      formatBeatCounts('kLfoDivisionBeatCounts', LFO_DIVISION_OPTIONS),
      PARAMETERS.filter((parameter) => parameter.kind === 'choice')
        .map(formatOptionLabels)
        .join('\n'),
      PARAMETER_INFO_STRUCT,
      `inline constexpr std::array<ParameterInfo, kParameterCount> kParameters = {{\n${PARAMETERS.map(formatParameterInfo).join('')}}};`,
    ],
  );
}
