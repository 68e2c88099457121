import { formatValue } from './formatValue';
import { PARAMETER_BY_ID } from './parameters';

test.each([
  ['filterCutoffHz', 1200, '1.20 kHz'],
  ['filterCutoffHz', 999.7, '1.00 kHz'],
  ['filterCutoffHz', 20000, '20.0 kHz'],
  ['filterCutoffHz', 440, '440 Hz'],
  ['lfo1RateHz', 0.35, '0.35 Hz'],
  ['env1AttackSeconds', 0.42, '420 ms'],
  ['env1AttackSeconds', 0.0025, '2.5 ms'],
  ['env1AttackSeconds', 0.9999, '1 s'],
  ['env1ReleaseSeconds', 2.4, '2.4 s'],
  ['env1ReleaseSeconds', 20, '20 s'],
  ['glideSeconds', 0, '0 ms'],
  ['osc1Level', 0.794, '−2.0 dB'],
  ['osc1Level', 0, 'Off'],
  ['masterGainDb', -0.01, '0.0 dB'],
  ['osc1FineCents', 14, '+14¢'],
  ['unisonDetuneCents', 14, '14¢'],
  ['osc1Semitones', -7.02, '−7.02 st'],
  ['filterEnvOctaves', 1.5, '+1.5 oct'],
  ['osc1Pan', -0.3, '30% L'],
  ['osc1Pan', 0, 'Center'],
  ['filterResonance', 0.42, '42%'],
  ['filterResonance', 1, '100%'],
  ['compressorRatio', 4, '4:1'],
  ['tempoBpm', 120, '120 BPM'],
  ['filterType', 1, 'Low-pass 24'],
  ['syncEnabled', 1, 'On'],
])('%s=%d is displayed as %s', (id, value, expectedText) => {
  expect(formatValue(PARAMETER_BY_ID[id], value)).toBe(expectedText);
});
