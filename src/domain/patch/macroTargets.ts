// Each function that changes a macro mutates it, so it takes an immer draft.
import { PARAMETER_BY_ID, type ParameterId } from './parameters';
import { denormalizeValue, normalizeValue } from './parameterValue';
import { MAX_MACRO_TARGET_COUNT, type Macro, type MacroTarget } from './patch';

const DEFAULT_OFFSET = 0.5;

export function findMacroTarget(macro: Macro, id: ParameterId): MacroTarget | undefined {
  return macro.targets.find(({ paramId }) => paramId === id);
}

export function isMacroFull(macro: Macro): boolean {
  return macro.targets.length >= MAX_MACRO_TARGET_COUNT;
}

/** The new target leaves `storedValue` unchanged at 0% and moves it toward the farther end of its range. */
export function addMacroTarget(macro: Macro, id: ParameterId, storedValue: number): void {
  if (isMacroFull(macro) || findMacroTarget(macro, id)) return;
  const direction = normalizeValue(PARAMETER_BY_ID[id], storedValue) > 0.5 ? -1 : 1;
  macro.targets.push({ paramId: id, min: 0, max: direction * DEFAULT_OFFSET });
}

export function removeMacroTarget(macro: Macro, id: ParameterId): void {
  macro.targets = macro.targets.filter(({ paramId }) => paramId !== id);
}

/** Returns the value, in the parameter's unit, that a normalized `offset` makes of `storedValue`. */
export function applyOffset(id: ParameterId, storedValue: number, offset: number): number {
  const parameter = PARAMETER_BY_ID[id];
  return denormalizeValue(parameter, normalizeValue(parameter, storedValue) + offset);
}

/** Returns the normalized offset that turns `storedValue` into `value`. */
export function computeOffset(id: ParameterId, storedValue: number, value: number): number {
  const parameter = PARAMETER_BY_ID[id];
  return normalizeValue(parameter, value) - normalizeValue(parameter, storedValue);
}
