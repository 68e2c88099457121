// The parameter table. It generates the engine's header and the host's parameter list.
// Ids and addresses are permanent; the defaults form the init patch.
import {
  defineChoice,
  defineContinuous,
  defineInteger,
  definePercent,
  defineSection,
  defineToggle,
  disableAutomation,
  type ParameterDefinition,
} from './parameterDefinition';
import {
  ARP_DIVISION_OPTIONS,
  ARP_MODE_OPTIONS,
  DELAY_DIVISION_OPTIONS,
  FILTER_TYPE_OPTIONS,
  LFO_DIVISION_OPTIONS,
  LFO_WAVEFORM_OPTIONS,
  VOICE_MODE_OPTIONS,
  WAVEFORM_OPTIONS,
} from './parameterOptions';

function defineOscillator<N extends 1 | 2>(n: N, baseAddress: number, defaultLevel: number) {
  return defineSection(`osc${n}`, `Osc ${n}`, [
    [baseAddress, `osc${n}Waveform`, 'Waveform', defineChoice(WAVEFORM_OPTIONS, 'sawtooth')],
    [baseAddress + 1, `osc${n}Position`, 'Position', definePercent(0)],
    [baseAddress + 2, `osc${n}Octave`, 'Octave', defineInteger('octaves', -3, 3, 0)],
    [baseAddress + 3, `osc${n}Semitones`, 'Semitones', defineContinuous('semitones', -48, 48, 0)],
    [baseAddress + 4, `osc${n}FineCents`, 'Fine', defineContinuous('cents', -100, 100, 0)],
    [baseAddress + 5, `osc${n}Level`, 'Level', defineContinuous('level', 0, 1, defaultLevel)],
    [baseAddress + 6, `osc${n}Pan`, 'Pan', defineContinuous('pan', -1, 1, 0)],
  ]);
}

function defineEnvelope<N extends 1 | 2 | 3>(n: N, baseAddress: number) {
  return defineSection(`env${n}`, `Env ${n}`, [
    [baseAddress, `env${n}AttackSeconds`, 'Attack', defineContinuous('seconds', 0.001, 10, 0.005)],
    [baseAddress + 1, `env${n}DecaySeconds`, 'Decay', defineContinuous('seconds', 0.001, 20, 0.3)],
    [baseAddress + 2, `env${n}SustainLevel`, 'Sustain', definePercent(1)],
    [baseAddress + 3, `env${n}ReleaseSeconds`, 'Release', defineContinuous('seconds', 0.001, 20, 0.1)],
  ]);
}

function defineLfo<N extends 1 | 2>(n: N, baseAddress: number) {
  return defineSection(`lfo${n}`, `LFO ${n}`, [
    [baseAddress, `lfo${n}Waveform`, 'Shape', defineChoice(LFO_WAVEFORM_OPTIONS, 'sine')],
    [baseAddress + 1, `lfo${n}RateHz`, 'Rate', defineContinuous('hertz', 0.02, 40, 2)],
    [baseAddress + 2, `lfo${n}Division`, 'Tempo sync', defineChoice(LFO_DIVISION_OPTIONS, 'off')],
    [baseAddress + 3, `lfo${n}Depth`, 'Depth', definePercent(1)],
    [baseAddress + 4, `lfo${n}FadeInSeconds`, 'Fade in', defineContinuous('seconds', 0, 10, 0)],
    [baseAddress + 5, `lfo${n}Retrigger`, 'Restart', defineToggle(1)],
  ]);
}

const DEFINITIONS = [
  ...defineOscillator(1, 100, 0.8),
  ...defineOscillator(2, 120, 0),
  ...defineSection('noise', 'Noise', [[140, 'noiseLevel', 'Level', defineContinuous('level', 0, 1, 0)]]),
  ...defineSection('unison', 'Unison', [
    [160, 'unisonVoiceCount', 'Voices', defineInteger('none', 1, 7, 1)],
    [161, 'unisonDetuneCents', 'Detune', defineContinuous('cents', 0, 100, 12)],
    [162, 'unisonSpread', 'Spread', definePercent(0.7)],
    [163, 'unisonBlend', 'Blend', definePercent(0.8)],
  ]),
  ...defineSection('fm', '', [
    [180, 'fmAmount', 'FM amount', definePercent(0)],
    [181, 'ringAmount', 'Ring amount', definePercent(0)],
    [182, 'syncEnabled', 'Hard sync', defineToggle(0)],
  ]),
  ...defineSection('filter', 'Filter', [
    [200, 'filterType', 'Type', defineChoice(FILTER_TYPE_OPTIONS, 'lowpass24')],
    [201, 'filterCutoffHz', 'Cutoff', defineContinuous('hertz', 20, 20000, 20000)],
    [202, 'filterResonance', 'Resonance', definePercent(0)],
    [203, 'filterDrive', 'Drive', definePercent(0)],
    [204, 'filterEnvOctaves', 'Env amount', defineContinuous('octaves', -8, 8, 0)],
    [205, 'filterKeyTracking', 'Key track', definePercent(0)],
    [206, 'filterVelocityAmount', 'Velocity', definePercent(0)],
  ]),
  ...defineEnvelope(1, 220),
  ...defineEnvelope(2, 240),
  ...defineEnvelope(3, 260),
  ...defineLfo(1, 280),
  ...defineLfo(2, 300),
  ...defineSection('drive', 'Drive', [
    [320, 'driveEnabled', 'On', defineToggle(0)],
    [321, 'driveAmount', 'Amount', definePercent(0.3)],
    [322, 'driveTone', 'Tone', definePercent(0.7)],
    [323, 'driveMix', 'Mix', definePercent(1)],
  ]),
  ...defineSection('phaser', 'Phaser', [
    [340, 'phaserEnabled', 'On', defineToggle(0)],
    [341, 'phaserRateHz', 'Rate', defineContinuous('hertz', 0.02, 10, 0.4)],
    [342, 'phaserDepth', 'Depth', definePercent(0.7)],
    [343, 'phaserFeedback', 'Feedback', defineContinuous('percent', 0, 0.95, 0.3)],
    [344, 'phaserMix', 'Mix', definePercent(0.5)],
  ]),
  ...defineSection('chorus', 'Chorus', [
    [360, 'chorusEnabled', 'On', defineToggle(0)],
    [361, 'chorusRateHz', 'Rate', defineContinuous('hertz', 0.05, 5, 0.6)],
    [362, 'chorusDepth', 'Depth', definePercent(0.4)],
    [363, 'chorusMix', 'Mix', definePercent(0.4)],
  ]),
  ...defineSection('delay', 'Delay', [
    [380, 'delayEnabled', 'On', defineToggle(0)],
    [381, 'delayTimeSeconds', 'Time', defineContinuous('seconds', 0.01, 2, 0.35)],
    [382, 'delayDivision', 'Tempo sync', defineChoice(DELAY_DIVISION_OPTIONS, 'off')],
    [383, 'delayFeedback', 'Feedback', defineContinuous('percent', 0, 0.95, 0.35)],
    [384, 'delayTone', 'Tone', definePercent(0.6)],
    [385, 'delayMix', 'Mix', definePercent(0.25)],
    [386, 'delayPingPong', 'Ping-pong', disableAutomation(defineToggle(0))],
  ]),
  ...defineSection('reverb', 'Reverb', [
    [400, 'reverbEnabled', 'On', defineToggle(0)],
    [401, 'reverbSize', 'Size', definePercent(0.6)],
    [402, 'reverbDecaySeconds', 'Decay', defineContinuous('seconds', 0.2, 20, 2.2)],
    [403, 'reverbDamping', 'Damping', definePercent(0.4)],
    [404, 'reverbMix', 'Mix', definePercent(0.25)],
  ]),
  ...defineSection('compressor', 'Compressor', [
    [420, 'compressorEnabled', 'On', defineToggle(0)],
    [421, 'compressorThresholdDb', 'Threshold', defineContinuous('decibels', -60, 0, -24)],
    [422, 'compressorRatio', 'Ratio', defineContinuous('ratio', 1, 20, 4)],
    [423, 'compressorAttackSeconds', 'Attack', defineContinuous('seconds', 0.001, 0.2, 0.01)],
    [424, 'compressorReleaseSeconds', 'Release', defineContinuous('seconds', 0.01, 2, 0.15)],
  ]),
  ...defineSection('limiter', 'Limiter', [
    [440, 'limiterCeilingDb', 'Ceiling', defineContinuous('decibels', -12, 0, -1)],
  ]),
  ...defineSection('arp', 'Arp', [
    [460, 'arpEnabled', 'On', defineToggle(0)],
    [461, 'arpMode', 'Order', defineChoice(ARP_MODE_OPTIONS, 'up')],
    [462, 'arpDivision', 'Rate', defineChoice(ARP_DIVISION_OPTIONS, '1/16')],
    [463, 'arpOctaveCount', 'Octaves', defineInteger('none', 1, 4, 1)],
    [464, 'arpGate', 'Gate', defineContinuous('percent', 0.05, 1, 0.6)],
    [465, 'arpSwing', 'Swing', disableAutomation(definePercent(0))],
  ]),
  ...defineSection('macros', '', [
    [480, 'macro1', 'Macro 1', definePercent(0)],
    [481, 'macro2', 'Macro 2', definePercent(0)],
    [482, 'macro3', 'Macro 3', definePercent(0)],
    [483, 'macro4', 'Macro 4', definePercent(0)],
  ]),
  ...defineSection('output', '', [
    [500, 'ampVelocityAmount', 'Velocity', definePercent(0.5)],
    [501, 'glideSeconds', 'Glide', defineContinuous('seconds', 0, 5, 0)],
    [502, 'masterGainDb', 'Volume', defineContinuous('decibels', -60, 12, 0)],
    [503, 'voiceMode', 'Voice mode', disableAutomation(defineChoice(VOICE_MODE_OPTIONS, 'poly'))],
    [504, 'tempoBpm', 'Tempo', disableAutomation(defineContinuous('bpm', 20, 300, 120))],
  ]),
];

export type ParameterId = (typeof DEFINITIONS)[number]['id'];
export type Parameter = ParameterDefinition<ParameterId>;

/** The index of a parameter in this list is its index in the engine and in telemetry. */
export const PARAMETERS: readonly Parameter[] = DEFINITIONS;

export function mapParameters<Value>(
  getValue: (parameter: Parameter, index: number) => Value,
): Record<ParameterId, Value> {
  const entries = PARAMETERS.map((parameter, index) => [parameter.id, getValue(parameter, index)]);
  return Object.fromEntries(entries) as Record<ParameterId, Value>;
}

export const PARAMETER_BY_ID = mapParameters((parameter) => parameter);
export const PARAMETER_INDEX_BY_ID = mapParameters((_, index) => index);

export function isParameterId(id: string): id is ParameterId {
  return Object.hasOwn(PARAMETER_BY_ID, id);
}

export function isModulationDestination(parameter: Parameter): boolean {
  return parameter.kind === 'continuous' && parameter.automatable && parameter.section !== 'macros';
}
