// How each waveform sounds, in a beginner's words.
import { formatPercent } from '../../patch/formatValue';
import { SECTION_LABELS } from '../../patch/labels';
import { WAVEFORM_OPTIONS } from '../../patch/parameterOptions';
import type { ParameterValues } from '../../patch/patch';
import type { OscillatorId } from '../card';
import { getRange, type SoundModel } from '../model/soundModel';

interface WaveformText {
  /** With its article: "a buzzy sawtooth". */
  name: string;
  explanation: string;
}

const VOWELS = ['oo', 'oh', 'aw', 'ah', 'a', 'eh', 'ay', 'ee'];

function chooseByPosition(position: number, texts: readonly string[]): string {
  return texts[Math.round(position * (texts.length - 1))];
}

function describePulse(position: number): WaveformText {
  if (position < 0.1) {
    return {
      name: 'a hollow square wave',
      explanation: 'a square wave, which skips every second overtone, like a clarinet',
    };
  }
  const width = formatPercent(0.5 - 0.45 * position);
  return {
    name: position < 0.6 ? 'a reedy pulse' : 'a thin, nasal pulse',
    explanation: `a pulse wave, ${width} wide, which sounds ${position < 0.6 ? 'like a reed instrument' : 'pinched, like an oboe'}`,
  };
}

export function describeWaveform(params: ParameterValues, oscillator: OscillatorId): WaveformText {
  const position = params[`${oscillator}Position`];
  const { id, label } = WAVEFORM_OPTIONS[params[`${oscillator}Waveform`]];
  const describeTable = (name: string, results: readonly string[]): WaveformText => ({
    name,
    explanation: `the ${label} wave at position ${formatPercent(position)}: ${chooseByPosition(position, results)}`,
  });
  switch (id) {
    case 'sine':
      return { name: 'a pure sine', explanation: 'a sine, the simplest wave: one pitch with no overtones' };
    case 'triangle':
      return {
        name: 'a soft triangle',
        explanation: 'a triangle wave, whose few faint overtones make it flute-like',
      };
    case 'sawtooth':
      return {
        name: 'a buzzy sawtooth',
        explanation: 'a sawtooth, which has every overtone, like a bowed string or brass',
      };
    case 'pulse':
      return describePulse(position);
    case 'harmonic':
      return describeTable(position < 0.4 ? 'a round wave' : 'a rich wave', [
        'nearly pure, with only its first overtones',
        'a handful of low overtones',
        'a dozen or more overtones, with a ring at the top',
        'a full, bright stack of overtones',
      ]);
    case 'vocal':
      return describeTable(`a sung “${chooseByPosition(position, VOWELS)}”`, [
        'its overtones are grouped as a mouth groups them for that vowel',
      ]);
    case 'glass':
      return describeTable('a glassy wave', [
        'a pure tone with a few separate, chiming overtones',
        'a pure tone with a few high, chiming overtones',
        'a pure tone with a few very high, icy overtones',
      ]);
    case 'metallic':
      return describeTable('a metallic wave', [
        'small clusters of overtones, like a struck plate',
        'wide, rough clusters of overtones, like a gong',
      ]);
    case 'organ':
      return describeTable('an organ wave', [
        'two or three pure tones stacked like soft flute pipes',
        'several pure tones stacked like organ pipes',
        'many pure tones stacked like a full organ',
      ]);
    case 'digital':
      return describeTable('a stepped digital wave', [
        'its stair steps add a fizz, like an old game console',
        'its jagged steps buzz like an old game console',
      ]);
  }
}

/** What raising and lowering the position does to each waveform that has one. */
const POSITION_ACTIONS: Partial<Record<string, readonly [raising: string, lowering: string]>> = {
  pulse: ['makes the pulse more nasal', 'makes the pulse more hollow'],
  harmonic: ['adds overtones', 'takes away overtones'],
  glass: ['lifts the chiming overtones', 'lowers the chiming overtones'],
  metallic: ['roughens the metal', 'smooths the metal'],
  organ: ['adds organ pipes', 'takes away organ pipes'],
  digital: ['makes the buzz harsher', 'makes the buzz smoother'],
};

export function describePositionMove(
  model: SoundModel,
  oscillator: OscillatorId,
  start: number,
  end: number,
): string | undefined {
  const { id } = WAVEFORM_OPTIONS[model.params[`${oscillator}Waveform`]];
  if (getRange(model, `${oscillator}Level`).max === 0)
    return `reshapes the wave of ${SECTION_LABELS[oscillator]}`;
  if (id !== 'vocal') return POSITION_ACTIONS[id]?.[end >= start ? 0 : 1];
  const [startVowel, endVowel] = [start, end].map((position) => chooseByPosition(position, VOWELS));
  return startVowel === endVowel ? 'shades the vowel' : `turns “${startVowel}” into “${endVowel}”`;
}
