// What moving each control does to the sound, in a beginner's words.
import { PARAMETER_BY_ID, type ParameterId } from '../../patch/parameters';

/** What the control is, what raising it does, and what lowering it does. */
type DestinationText = readonly [name: string, raising: string, lowering: string];

function describeOscillator(number: 1 | 2): Partial<Record<ParameterId, DestinationText>> {
  const name = `Oscillator ${number}`;
  const pitch: DestinationText = [`the pitch of ${name}`, `bends ${name} up`, `bends ${name} down`];
  return {
    [`osc${number}Position`]: [
      `the wave shape of ${name}`,
      `reshapes the wave of ${name}`,
      `reshapes the wave of ${name}`,
    ],
    [`osc${number}Semitones`]: pitch,
    [`osc${number}FineCents`]: pitch,
    [`osc${number}Level`]: [`the level of ${name}`, `brings up ${name}`, `turns down ${name}`],
    [`osc${number}Pan`]: [
      `the left–right position of ${name}`,
      `moves ${name} to the right`,
      `moves ${name} to the left`,
    ],
  };
}

function describeEnvelope(number: 2 | 3, name: string): Partial<Record<ParameterId, DestinationText>> {
  return {
    [`env${number}AttackSeconds`]: [
      `the rise time of ${name}`,
      `slows the rise of ${name}`,
      `quickens the rise of ${name}`,
    ],
    [`env${number}DecaySeconds`]: [`the fall time of ${name}`, `stretches ${name}`, `shortens ${name}`],
    [`env${number}SustainLevel`]: [
      `the held level of ${name}`,
      `holds ${name} higher`,
      `lets ${name} fall further`,
    ],
    [`env${number}ReleaseSeconds`]: [
      `the release of ${name}`,
      `slows the end of ${name}`,
      `quickens the end of ${name}`,
    ],
  };
}

function describeLfo(number: 1 | 2): Partial<Record<ParameterId, DestinationText>> {
  const name = `LFO ${number}`;
  return {
    [`lfo${number}RateHz`]: [`the speed of ${name}`, `speeds up ${name}`, `slows down ${name}`],
    [`lfo${number}Depth`]: [
      `the depth of ${name}`,
      `deepens the motion of ${name}`,
      `calms the motion of ${name}`,
    ],
    [`lfo${number}FadeInSeconds`]: [`the fade-in of ${name}`, `delays ${name}`, `brings ${name} in sooner`],
  };
}

const DESTINATION_TEXTS: Partial<Record<ParameterId, DestinationText>> = {
  ...describeOscillator(1),
  ...describeOscillator(2),
  ...describeEnvelope(2, 'the filter sweep'),
  ...describeEnvelope(3, 'Env 3'),
  ...describeLfo(1),
  ...describeLfo(2),
  noiseLevel: ['the noise level', 'adds breathy noise', 'takes away noise'],
  unisonDetuneCents: [
    'the detuning of the copies',
    'detunes the copies further',
    'pulls the copies into tune',
  ],
  unisonSpread: ['the stereo spread', 'spreads the copies wider', 'narrows the stereo spread'],
  unisonBlend: ['the level of the outer copies', 'thickens the unison', 'thins the unison'],
  fmAmount: ['the FM amount', 'adds FM overtones', 'takes away FM overtones'],
  ringAmount: ['the ring modulation', 'adds ring modulation', 'takes away ring modulation'],
  filterCutoffHz: ['the filter’s cutoff', 'moves the filter up', 'moves the filter down'],
  filterResonance: ['the filter’s resonance', 'makes the filter ring more', 'makes the filter ring less'],
  filterDrive: ['the filter’s drive', 'overdrives the filter', 'cleans up the filter'],
  filterEnvOctaves: [
    'the reach of the filter sweep',
    'sends the filter sweep higher',
    'sends the filter sweep lower',
  ],
  env1AttackSeconds: ['the attack', 'makes notes start more slowly', 'makes notes start faster'],
  env1DecaySeconds: ['the decay', 'makes notes die away more slowly', 'makes notes die away sooner'],
  env1SustainLevel: ['the held volume', 'keeps held notes louder', 'lets held notes fall away'],
  env1ReleaseSeconds: [
    'the release',
    'lets notes linger after you let go',
    'stops notes sooner after you let go',
  ],
  driveAmount: ['the distortion', 'adds distortion', 'eases the distortion'],
  driveTone: ['the tone of the distortion', 'sharpens the distortion', 'dulls the distortion'],
  driveMix: ['the distortion mix', 'blends in distortion', 'blends out the distortion'],
  phaserRateHz: ['the phaser’s speed', 'speeds up the phaser', 'slows the phaser'],
  phaserDepth: ['the phaser’s depth', 'widens the phaser’s sweep', 'narrows the phaser’s sweep'],
  phaserFeedback: ['the phaser’s feedback', 'sharpens the phaser', 'softens the phaser'],
  phaserMix: ['the phaser mix', 'blends in the phaser’s swirl', 'blends out the phaser'],
  chorusRateHz: ['the chorus speed', 'speeds up the chorus', 'slows the chorus'],
  chorusDepth: ['the chorus depth', 'deepens the chorus', 'calms the chorus'],
  chorusMix: ['the chorus mix', 'blends in a shimmering chorus', 'blends out the chorus'],
  delayTimeSeconds: ['the echo time', 'spaces the echoes out', 'pulls the echoes closer'],
  delayFeedback: ['the echo feedback', 'adds more repeats', 'leaves fewer repeats'],
  delayTone: ['the tone of the echoes', 'sharpens the echoes', 'dulls the echoes'],
  delayMix: ['the echo level', 'brings up the echoes', 'turns down the echoes'],
  reverbSize: ['the size of the room', 'enlarges the room', 'shrinks the room'],
  reverbDecaySeconds: ['the reverb time', 'lengthens the reverb', 'shortens the reverb'],
  reverbDamping: ['the reverb’s damping', 'dulls the reverb', 'keeps more sparkle in the reverb'],
  reverbMix: ['the reverb level', 'adds reverb', 'takes away reverb'],
  compressorThresholdDb: ['the compressor’s threshold', 'eases the compression', 'adds compression'],
  compressorRatio: ['the compressor’s ratio', 'adds compression', 'eases the compression'],
  arpGate: [
    'the length of the arpeggio’s notes',
    'lengthens the arpeggio’s notes',
    'clips the arpeggio’s notes shorter',
  ],
  ampVelocityAmount: ['the touch sensitivity', 'makes soft notes quieter', 'evens out soft and hard notes'],
  glideSeconds: ['the glide time', 'slides more slowly between notes', 'slides faster between notes'],
  masterGainDb: ['the volume', 'raises the volume', 'lowers the volume'],
};

export function getDestinationText(id: ParameterId): DestinationText {
  const { name } = PARAMETER_BY_ID[id];
  return DESTINATION_TEXTS[id] ?? [name, `raises ${name}`, `lowers ${name}`];
}
