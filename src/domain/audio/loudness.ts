// Loudness as ITU-R BS.1770 defines it, for stereo audio at 48 kHz.

export const SILENCE_LUFS = -120;

const SAMPLE_RATE_HZ = 48000;
const HOP_FRAME_COUNT = 4800;
const HOPS_PER_WINDOW = 4;
const CALIBRATION_DB = -0.691;

/** The two K-weighting stages at 48 kHz: a high shelf, then a high-pass filter with b = [1, -2, 1]. */
const SHELF = {
  b0: 1.53512485958697,
  b1: -2.69169618940638,
  b2: 1.19839281085285,
  a1: -1.69065929318241,
  a2: 0.73248077421585,
};
const HIGH_PASS = { a1: -1.99004745483398, a2: 0.99007225036621 };

/** Returns the K-weighted sum of squares of each 100 ms hop. The last hop may be partial. */
function computeHopEnergies(samples: ArrayLike<number>): number[] {
  const { b0, b1, b2, a1: shelfA1, a2: shelfA2 } = SHELF;
  const { a1: highPassA1, a2: highPassA2 } = HIGH_PASS;
  const energies: number[] = [];
  let shelfState1 = 0;
  let shelfState2 = 0;
  let highPassState1 = 0;
  let highPassState2 = 0;
  for (let start = 0; start < samples.length; start += HOP_FRAME_COUNT) {
    const end = Math.min(start + HOP_FRAME_COUNT, samples.length);
    let energy = 0;
    for (let index = start; index < end; index++) {
      const input = samples[index];
      const shelved = b0 * input + shelfState1;
      shelfState1 = b1 * input - shelfA1 * shelved + shelfState2;
      shelfState2 = b2 * input - shelfA2 * shelved;
      const output = shelved + highPassState1;
      highPassState1 = -2 * shelved - highPassA1 * output + highPassState2;
      highPassState2 = shelved - highPassA2 * output;
      energy += output * output;
    }
    energies.push(energy);
  }
  return energies;
}

/** |first + second × z + third × z²|² for a z on the unit circle whose real part is `cosine`. */
function computeQuadraticPower(first: number, second: number, third: number, cosine: number): number {
  return (second + (first + third) * cosine) ** 2 + (first - third) ** 2 * (1 - cosine * cosine);
}

/** The factor by which the K-weighting scales the power of a sine at `frequencyHz`. */
export function computeKWeightingPowerGain(frequencyHz: number): number {
  const cosine = Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  return (
    (computeQuadraticPower(SHELF.b0, SHELF.b1, SHELF.b2, cosine) * computeQuadraticPower(1, -2, 1, cosine)) /
    computeQuadraticPower(1, SHELF.a1, SHELF.a2, cosine) /
    computeQuadraticPower(1, HIGH_PASS.a1, HIGH_PASS.a2, cosine)
  );
}

/** `power` is the K-weighted mean square, summed over the channels. */
export function convertPowerToLufs(power: number): number {
  return Math.max(SILENCE_LUFS, CALIBRATION_DB + 10 * Math.log10(power));
}

/** Returns the loudness of the loudest 400 ms, in LUFS. Shorter audio counts as padded with silence. */
export function measureMaxMomentaryLufs(audio: {
  left: ArrayLike<number>;
  right: ArrayLike<number>;
}): number {
  const rightEnergies = computeHopEnergies(audio.right);
  const energies = computeHopEnergies(audio.left).map((energy, index) => energy + rightEnergies[index]);
  const windowEnergies = energies.map((_, index) =>
    energies.slice(index, index + HOPS_PER_WINDOW).reduce((sum, energy) => sum + energy),
  );
  const maxEnergy = windowEnergies.reduce((max, energy) => Math.max(max, energy), 0);
  return convertPowerToLufs(maxEnergy / (HOPS_PER_WINDOW * HOP_FRAME_COUNT));
}
