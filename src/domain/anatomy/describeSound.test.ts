import { createAnatomyInput, createPresetInput } from '@dev/testing/anatomyInputs';
import { createRandomPatches } from '@dev/testing/randomPatch';

import { describeSound } from './describeSound';
import { mapParameters } from '../patch/parameters';
import { FACTORY_PRESETS } from '../presets/factoryPresets';
import { BUILT_IN_TUNINGS } from '../tuning/builtInTunings';

function getAllCards(input) {
  const { diagnoses, cards } = describeSound(input);
  return [...diagnoses, ...cards];
}

function getText(ruleId, description, tuningId?) {
  const card = getAllCards(createAnatomyInput(description, tuningId)).find(
    (candidate) => candidate.ruleId === ruleId,
  );
  return card && `${card.title}. ${card.body}`;
}

function getDiagnoses(description) {
  return describeSound(createAnatomyInput(description)).diagnoses;
}

describe('cards state the numbers of the patch', () => {
  test.each([
    ['osc1', { osc1Waveform: 'pulse', osc1Octave: -1 }, /square wave.*an octave below the key/],
    // 130.81 Hz × (2^(10/1200) − 1) = 0.758 Hz
    ['osc2', { osc2Level: 0.8, osc2FineCents: 10 }, /10 cents sharp.*once every 1\.3 s/],
    ['noise', { noiseLevel: 0.4 }, /50% of the level of the tone/],
    [
      'unison',
      { unisonVoiceCount: 7, unisonDetuneCents: 20 },
      /seven times, up to 40 cents apart.*two notes at once/,
    ],
    ['fm', { fmAmount: 0.2, osc2Octave: 1 }, /2 times per vibration.*in tune with the note/],
    ['fm', { fmAmount: 0.2, osc2Semitones: 6 }, /1\.41 times per vibration.*as in a bell/],
    ['ring', { ringAmount: 1, osc2Semitones: 6 }, /adds metal.*100%/],
    ['sync', { syncEnabled: 1, osc2Level: 1, osc2Semitones: 7 }, /a fifth above/],
    ['filter', { filterCutoffHz: 1200, filterResonance: 0.7 }, /above 1\.2 kHz.*Resonance at 70%/],
    ['env1', { env1AttackSeconds: 0.42, env1ReleaseSeconds: 2.4 }, /swells, then lingers.*420 ms.*2\.4 s/],
    [
      'env2',
      { filterCutoffHz: 500, filterEnvOctaves: 3, env2SustainLevel: 1 / 3 },
      /from 500 Hz to 4 kHz.*settles at 1 kHz/,
    ],
    ['drive', { driveEnabled: 1, driveAmount: 0.5 }, /18 dB/],
    ['phaser', { phaserEnabled: 1, phaserDepth: 0.4 }, /from 400 Hz to 1\.6 kHz/],
    ['chorus', { chorusEnabled: 1 }, /12 cents/],
    ['delay', { delayEnabled: 1, delayDivision: '1/4', tempoBpm: 100 }, /after 600 ms/],
    ['reverb', { reverbEnabled: 1, reverbDecaySeconds: 8 }, /vast space.*8 s/],
    ['compressor', { compressorEnabled: 1 }, /−24 dB.*25%/],
    ['limiter', { masterGainDb: 12, limiterCeilingDb: -12 }, /ceiling of −12\.0 dB/],
    ['arp', { arpEnabled: 1, arpOctaveCount: 2 }, /two octaves.*8 times a second/],
    ['voice', { voiceMode: 'legato', glideSeconds: 0.2 }, /slides to the new pitch over 200 ms/],
  ])('%s with %j', (ruleId, params, expectedText) => {
    expect(getText(ruleId, { params })).toMatch(expectedText);
  });

  test('an LFO on the pitch is called vibrato, with its depth in cents', () => {
    const modSlots = [{ source: 'lfo1', destination: 'osc1FineCents', amount: 0.1 }];
    expect(getText('slot1', { params: { lfo1RateHz: 5 }, modSlots })).toMatch(/vibrato.*20 cents each way/);
  });

  test('a synced LFO has the rate that the tempo gives it', () => {
    const modSlots = [{ source: 'lfo2', destination: 'osc1Pan', amount: 0.5 }];
    expect(getText('lfo2', { params: { lfo2Division: '1/8', tempoBpm: 90 }, modSlots })).toMatch(
      /3 times a second/,
    );
  });

  test('a macro lists each target with its range', () => {
    const macros = [{ name: 'Space', targets: [{ paramId: 'reverbMix', min: 0, max: 0.5 }] }];
    expect(getText('macro1', { params: { reverbEnabled: 1 }, macros })).toMatch(
      /“Space”.*adds reverb \(25% to 75%\)/,
    );
  });

  test('a value of 1 has a singular unit', () => {
    const macros = [{ name: 'Tune', targets: [{ paramId: 'osc1Semitones', min: 0, max: 0.25 }] }];
    expect(getText('macro1', { params: { osc1Semitones: 1 }, macros })).toMatch(/\(1 semitone to/);
  });

  test('a part is described where a macro has moved it', () => {
    const macros = [{ name: 'Space', targets: [{ paramId: 'reverbMix', min: 0, max: 0.5 }] }];
    expect(getText('reverb', { params: { reverbEnabled: 1, macro1: 0.5 }, macros })).toMatch(/Mix is 50%/);
  });

  test('the tuning card gives the step size', () => {
    expect(getText('tuning', {}, '31-edo')).toMatch(/31 equal steps of 39 cents/);
  });
});

describe('a control at the end of its range is described by what is heard', () => {
  test.each([
    ['unison', { unisonVoiceCount: 5, unisonBlend: 0 }, /extra copies are muted/],
    ['unison', { unisonVoiceCount: 3, unisonDetuneCents: 0, unisonSpread: 0 }, /play at one pitch/],
    ['drive', { driveEnabled: 1, driveAmount: 0 }, /barely pushed/],
    ['chorus', { chorusEnabled: 1, chorusDepth: 0 }, /stands still/],
    ['delay', { delayEnabled: 1, delayMix: 1 }, /Every note arrives late/],
    ['reverb', { reverbEnabled: 1, reverbMix: 0.5 }, /about as loud as the direct sound/],
    ['reverb', { reverbEnabled: 1, reverbMix: 1 }, /none of the direct sound/],
    ['env1', { env1SustainLevel: 0, env1ReleaseSeconds: 5 }, /If you let go sooner, they fade for 5 s/],
    ['env1', { arpEnabled: 1, env1AttackSeconds: 10 }, /cut off as it swells.*need 10 s/],
  ])('%s with %j', (ruleId, params, expectedText) => {
    expect(getText(ruleId, { params })).toMatch(expectedText);
  });

  test('a phaser without depth does not swirl', () => {
    const { summary } = describeSound(createAnatomyInput({ params: { phaserEnabled: 1, phaserDepth: 0 } }));
    expect(summary.text).not.toMatch(/swirls/);
  });
});

describe('interactions', () => {
  test('a synced delay is counted in arpeggio steps', () => {
    const params = { arpEnabled: 1, delayEnabled: 1, delayDivision: '1/8d' };
    expect(getText('delay-arp', { params })).toMatch(/lock to the arpeggio.*exactly three steps/);
  });

  test('a long release with unison uses up the voices', () => {
    const params = { unisonVoiceCount: 4, env1ReleaseSeconds: 3 };
    expect(getText('release-voices', { params })).toMatch(/four of your 16 voices busy for 3 s\. Only four/);
  });

  test('an arpeggio can end its notes before the attack does', () => {
    // A sixteenth at 120 BPM with a gate of 60% lasts 75 ms.
    expect(getText('attack-arp', { params: { arpEnabled: 1, env1AttackSeconds: 0.3 } })).toMatch(
      /75 ms.*only 25%/,
    );
  });

  test('detuning that blurs the steps of 31-EDO does not blur those of 12-TET', () => {
    const params = { unisonVoiceCount: 3, unisonDetuneCents: 25 };
    expect([getText('tuning-blur', { params }, '31-edo'), getText('tuning-blur', { params })]).toEqual([
      expect.stringMatching(/25 cents each way.*39 cents.*overlap/),
      undefined,
    ]);
  });
});

describe('diagnoses', () => {
  test('a silent patch has one card, which leads to a level', () => {
    expect(getAllCards(createAnatomyInput({ params: { osc1Level: 0 } }))).toMatchObject([
      { ruleId: 'silent', target: { parameterId: 'osc1Level' } },
    ]);
  });

  test('an oscillator that an envelope fades in is not silent', () => {
    const modSlots = [{ source: 'env3', destination: 'osc1Level', amount: 0.8 }];
    expect(getDiagnoses({ params: { osc1Level: 0 }, modSlots })).toEqual([]);
  });

  test('settings that are idle for one reason share a card, which leads to the remedy', () => {
    expect(getDiagnoses({ params: { unisonDetuneCents: 40, unisonSpread: 1 } })).toMatchObject([
      { title: '2 settings do nothing', target: { parameterId: 'unisonVoiceCount' } },
    ]);
  });

  test('a route to an effect that is off leads to its switch', () => {
    expect(
      getDiagnoses({ modSlots: [{ source: 'lfo1', destination: 'delayMix', amount: 0.3 }] }),
    ).toMatchObject([{ title: 'LFO 1 → Delay mix does nothing', target: { parameterId: 'delayEnabled' } }]);
  });

  test.each([
    [{ params: { arpEnabled: 1 } }],
    [{ params: { delayEnabled: 1, delayDivision: '1/4' } }],
    [
      {
        params: { lfo2Division: '1/4' },
        modSlots: [{ source: 'lfo2', destination: 'osc1Pan', amount: 0.5 }],
      },
    ],
  ])('the tempo is not idle in %j', ({ params, modSlots }) => {
    expect(getDiagnoses({ params: { ...params, tempoBpm: 90 }, modSlots })).toEqual([]);
  });

  test('the tempo of a host is not an idle setting', () => {
    const input = { ...createAnatomyInput({ params: { tempoBpm: 90 } }), isTempoFromHost: true };
    expect(describeSound(input).diagnoses).toEqual([]);
  });

  test('a setting that a macro can bring in is not idle', () => {
    const macros = [{ name: 'Layer', targets: [{ paramId: 'osc2Level', min: 0, max: 1 }] }];
    expect(getDiagnoses({ params: { osc2Octave: 1 }, macros })).toEqual([]);
  });
});

test('a route card leads to its own slot, past empty ones', () => {
  const modSlots = [
    { source: 'lfo1', destination: null, amount: 0 },
    { source: 'slide', destination: 'osc1Pan', amount: 0.5 },
  ];
  const card = getAllCards(createAnatomyInput({ modSlots })).find(({ ruleId }) => ruleId === 'slot2');
  expect(card).toMatchObject({ target: { slotIndex: 1 }, bypass: { mutedRouteIndices: [0] } });
});

test('the init patch suggests what to try', () => {
  const ruleIds = getAllCards(createAnatomyInput()).map(({ ruleId }) => ruleId);
  expect(ruleIds).toEqual(['osc1', 'filter', 'env1', 'try-unison', 'try-lfo', 'try-reverb', 'tuning']);
});

test('the signal flow marks the stages in use', () => {
  const { flow } = describeSound(createAnatomyInput({ params: { filterCutoffHz: 800, reverbEnabled: 1 } }));
  expect(flow.filter(({ isActive }) => isActive).map(({ stage }) => stage)).toEqual([
    'osc',
    'filter',
    'amp',
    'fx',
  ]);
});

test('each factory preset has its own summary', () => {
  const summaries = FACTORY_PRESETS.map((preset) => describeSound(createPresetInput(preset)).summary.text);
  expect(summaries.filter((summary, index) => summaries.indexOf(summary) !== index)).toEqual([]);
});

test('no factory preset has a diagnosis', () => {
  const titles = FACTORY_PRESETS.flatMap((preset) =>
    describeSound(createPresetInput(preset)).diagnoses.map(({ title }) => `${preset.name}: ${title}`),
  );
  expect(titles).toEqual([]);
});

describe('any patch in any tuning', () => {
  const patches = [
    ...createRandomPatches(300, 2),
    { params: mapParameters(({ max }) => max) },
    { params: { ...mapParameters(({ min }) => min), osc1Level: 1 } },
  ];
  const inputs = patches.map((patch, index) =>
    createAnatomyInput(patch, BUILT_IN_TUNINGS[index % BUILT_IN_TUNINGS.length].id),
  );
  const cardSets = inputs.map(getAllCards);

  test('has text without a failed computation in it', () => {
    const texts = cardSets.flat().map(({ title, body }) => `${title}. ${body}`);
    expect(texts.filter((text) => /NaN|Infinity|undefined|false|e[+-]\d| {2}/.test(text))).toEqual([]);
  });

  test('has unique rule ids', () => {
    expect(
      cardSets.filter((cards) => new Set(cards.map(({ ruleId }) => ruleId)).size < cards.length),
    ).toEqual([]);
  });
});
