import { getModulationRanges, type ModulationRange } from '@/domain/patch/modulationRange';
import type { ParameterId } from '@/domain/patch/parameters';
import { selectPatch } from '@/session/sessionState';
import { useSession } from '@/session/useSession';

/** Renders again only when a range of parameter `id` changes. */
export function useModulationRanges(id: ParameterId): ModulationRange[] {
  // The store compares selected values by identity, which for a string is a comparison by content.
  return JSON.parse(useSession((state) => JSON.stringify(getModulationRanges(selectPatch(state), id))));
}
