// A choice parameter stores the index of its option, so each list is append-only.

export interface ParameterOption {
  readonly id: string;
  readonly label: string;
}

export interface DivisionOption extends ParameterOption {
  /** Duration in quarter notes; 0 means that the parameter does not follow the tempo. */
  readonly beatCount: number;
}

export const WAVEFORM_OPTIONS = [
  { id: 'sine', label: 'Sine' },
  { id: 'triangle', label: 'Triangle' },
  { id: 'sawtooth', label: 'Sawtooth' },
  { id: 'pulse', label: 'Pulse' },
  { id: 'harmonic', label: 'Harmonic' },
  { id: 'vocal', label: 'Vocal' },
  { id: 'glass', label: 'Glass' },
  { id: 'metallic', label: 'Metallic' },
  { id: 'organ', label: 'Organ' },
  { id: 'digital', label: 'Digital' },
] as const;

export const FILTER_TYPE_OPTIONS = [
  { id: 'lowpass12', label: 'Low-pass 12' },
  { id: 'lowpass24', label: 'Low-pass 24' },
  { id: 'ladder', label: 'Ladder' },
  { id: 'highpass', label: 'High-pass' },
  { id: 'bandpass', label: 'Band-pass' },
  { id: 'notch', label: 'Notch' },
] as const;

export const LFO_WAVEFORM_OPTIONS = [
  { id: 'sine', label: 'Sine' },
  { id: 'triangle', label: 'Triangle' },
  { id: 'rampUp', label: 'Ramp up' },
  { id: 'rampDown', label: 'Ramp down' },
  { id: 'square', label: 'Square' },
  { id: 'sampleAndHold', label: 'Random steps' },
  { id: 'smoothRandom', label: 'Smooth random' },
] as const;

export const ARP_MODE_OPTIONS = [
  { id: 'up', label: 'Up' },
  { id: 'down', label: 'Down' },
  { id: 'upDown', label: 'Up and down' },
  { id: 'asPlayed', label: 'As played' },
  { id: 'random', label: 'Random' },
] as const;

export const VOICE_MODE_OPTIONS = [
  { id: 'poly', label: 'Poly' },
  { id: 'mono', label: 'Mono' },
  { id: 'legato', label: 'Legato' },
] as const;

const FREE_RUNNING = { id: 'off', label: 'Free', beatCount: 0 } as const;

export const ARP_DIVISION_OPTIONS = [
  { id: '1/2', label: '1/2', beatCount: 2 },
  { id: '1/4d', label: '1/4 dotted', beatCount: 1.5 },
  { id: '1/4', label: '1/4', beatCount: 1 },
  { id: '1/8d', label: '1/8 dotted', beatCount: 0.75 },
  { id: '1/4t', label: '1/4 triplet', beatCount: 2 / 3 },
  { id: '1/8', label: '1/8', beatCount: 0.5 },
  { id: '1/16d', label: '1/16 dotted', beatCount: 0.375 },
  { id: '1/8t', label: '1/8 triplet', beatCount: 1 / 3 },
  { id: '1/16', label: '1/16', beatCount: 0.25 },
  { id: '1/16t', label: '1/16 triplet', beatCount: 1 / 6 },
  { id: '1/32', label: '1/32', beatCount: 0.125 },
] as const;

export const DELAY_DIVISION_OPTIONS = [FREE_RUNNING, ...ARP_DIVISION_OPTIONS] as const;

export const LFO_DIVISION_OPTIONS = [
  FREE_RUNNING,
  { id: '4/1', label: '4 bars', beatCount: 16 },
  { id: '2/1', label: '2 bars', beatCount: 8 },
  { id: '1/1', label: '1 bar', beatCount: 4 },
  ...ARP_DIVISION_OPTIONS,
] as const;
