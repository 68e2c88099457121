import { type } from 'arktype';

import { FACTORY_PRESETS } from './factoryPresets';
import { getNameError, getTagsError } from './preset';
import { DEFAULT_ENGINE_SETTINGS } from '../engine/messages';
import { computeNoteLimit } from '../graphs/unison';
import { FILTER_TYPE_OPTIONS, WAVEFORM_OPTIONS } from '../patch/parameterOptions';
import { PARAMETER_BY_ID } from '../patch/parameters';
import { getOptionValue, normalizeValue } from '../patch/parameterValue';
import { patchSchema } from '../patch/patchSchema';
import { WAVETABLE_FAMILIES } from '../patch/wavetables';
import { findBuiltInTuning } from '../tuning/builtInTunings';

const CATEGORIES = ['Bass', 'Lead', 'Pad', 'Keys', 'Pluck', 'Bell', 'Arp', 'Texture'];
const EFFECTS = ['drive', 'phaser', 'chorus', 'delay', 'reverb', 'compressor'];

/** Hosts store a preset's index, and favorites store its id. */
const RELEASED_SLUGS = `
  glass-lantern night-ferry vesper-choir silk-strings aurora-veil velvet-tines chapel-organ
  quill-and-ivory smoke-drawbars copper-koto rain-marimba willow-harp neon-drops tritave-bells
  bronze-garden frost-music-box amber-sub rubber-acid iron-undertow knuckle-bass wire-lead desert-reed
  moth-whistle chrome-talker paper-steps pixel-rain midnight-circuit overtone-tide harbor-wind rust-signal`
  .trim()
  .split(/\s+/);

const allParams = FACTORY_PRESETS.map(({ patch }) => patch.params);
const tunedPresets = FACTORY_PRESETS.filter(({ tuning }) => tuning !== null);

describe('the factory set', () => {
  test('keeps the ids and order of the 30 released presets', () => {
    expect(FACTORY_PRESETS.map(({ id }) => id)).toEqual(RELEASED_SLUGS.map((slug) => `factory-${slug}`));
  });

  test('has 30 different names', () => {
    expect(new Set(FACTORY_PRESETS.map(({ name }) => name)).size).toBe(30);
  });

  test('has the category as the first tag, and covers every category', () => {
    expect(new Set(FACTORY_PRESETS.map(({ tags }) => tags[0]))).toEqual(new Set(CATEGORIES));
  });

  test('uses every wavetable family', () => {
    const waveforms = allParams.map(({ osc1Waveform }) => WAVEFORM_OPTIONS[osc1Waveform].id);
    expect(waveforms).toEqual(expect.arrayContaining([...WAVETABLE_FAMILIES]));
  });

  test('uses every filter type', () => {
    expect(new Set(allParams.map(({ filterType }) => filterType)).size).toBe(FILTER_TYPE_OPTIONS.length);
  });

  test('uses every effect', () => {
    expect(EFFECTS.filter((effect) => allParams.some((params) => params[`${effect}Enabled`]))).toEqual(
      EFFECTS,
    );
  });

  test('covers at least ten tunings', () => {
    expect(new Set(tunedPresets.map(({ tuning }) => tuning.id)).size).toBeGreaterThanOrEqual(10);
  });
});

describe.each(FACTORY_PRESETS)('$name', ({ name, tags, patch }) => {
  test('passes the validation of an imported preset', () => {
    const result = patchSchema(JSON.parse(JSON.stringify(patch)));
    expect(result instanceof type.errors ? result.summary : result).toEqual(patch);
    expect(getNameError(name) ?? getTagsError(tags)).toBeNull();
  });

  test('has four different macro names of at most 8 characters', () => {
    const macroNames = patch.macros.map((macro) => macro.name).filter(({ length }) => length <= 8);
    expect(new Set(macroNames).size).toBe(4);
  });

  test('has macros that keep their targets in range over the whole travel', () => {
    const clampedTargets = patch.macros
      .flatMap(({ targets }) => targets)
      .filter(({ paramId, min, max }) => {
        const storedValue = normalizeValue(PARAMETER_BY_ID[paramId], patch.params[paramId]);
        return [min, max].some((offset) => storedValue + offset < -0.05 || storedValue + offset > 1.05);
      });
    expect(clampedTargets).toEqual([]);
  });
});

test.each(FACTORY_PRESETS.filter(({ tags }) => ['Pad', 'Keys'].includes(tags[0])))(
  '$name sounds at least five notes',
  ({ patch: { params } }) => {
    expect(params.voiceMode).toBe(getOptionValue('voiceMode', 'poly'));
    expect(
      computeNoteLimit(DEFAULT_ENGINE_SETTINGS.maxVoices, params.unisonVoiceCount),
    ).toBeGreaterThanOrEqual(5);
  },
);

test.each(tunedPresets)(
  '$name detunes by at most a quarter of its smallest step',
  ({ tuning, patch: { params } }) => {
    const { degreeCents } = findBuiltInTuning(tuning.id);
    const smallestStepCents = Math.min(
      ...degreeCents.map((cents, index) => cents - (degreeCents[index - 1] ?? 0)),
    );
    const fineCents = Math.max(Math.abs(params.osc1FineCents), Math.abs(params.osc2FineCents));
    const unisonCents = params.unisonVoiceCount > 1 ? params.unisonDetuneCents : 0;
    const chorusCents = params.chorusEnabled * params.chorusDepth * Math.min(30, 65 * params.chorusRateHz);

    expect(fineCents + unisonCents + chorusCents).toBeLessThanOrEqual(smallestStepCents / 4);
  },
);
