import { getTelemetryField } from '../engine/telemetry';
import { computeStepCents, findNearestStep, type Scale } from '../tuning/scale';

/** The step nearest to the bent pitch of each note that a finger, MIDI or Hold holds. */
export function readHeldSteps(telemetry: Float32Array, scale: Scale): number[] {
  const [noteCount] = getTelemetryField(telemetry, 'heldNoteCount');
  const bendCents = getTelemetryField(telemetry, 'heldNoteBendCents');
  return Array.from(getTelemetryField(telemetry, 'heldNoteSteps').subarray(0, noteCount), (step, index) =>
    bendCents[index] === 0 ? step : findNearestStep(scale, computeStepCents(scale, step) + bendCents[index]),
  );
}
