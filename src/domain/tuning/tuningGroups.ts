import type { BuiltInTuningId } from './builtInScales';
import { getBuiltInTuning } from './builtInTunings';
import { formatStepCount } from './guide/facts';
import { getStepCount } from './scale';
import type { Tuning } from './tuningType';
import { foldText, getSearchTerms } from '../searchText';

export interface TuningGroup {
  id: string;
  title: string;
  tunings: readonly Tuning[];
}

export const EQUAL_DIVISIONS_GROUP_ID = 'equal';

function createBuiltInGroup(id: string, title: string, tuningIds: BuiltInTuningId[]): TuningGroup {
  return { id, title, tunings: tuningIds.map(getBuiltInTuning) };
}

const BUILT_IN_GROUPS = [
  createBuiltInGroup(EQUAL_DIVISIONS_GROUP_ID, 'Equal divisions', [
    '12-tet',
    '19-edo',
    '22-edo',
    '24-edo',
    '31-edo',
  ]),
  createBuiltInGroup('historical', 'Pure and historical', [
    'just-5-limit',
    'pythagorean',
    'meantone',
    'werckmeister-3',
  ]),
  createBuiltInGroup('japanese', 'Japanese', ['hirajoshi', 'miyako-bushi', 'ritsu', 'ryukyu']),
  createBuiltInGroup('other', 'Further afield', ['bohlen-pierce', 'harmonics-8-16', 'slendro']),
];

/** The line below a tuning's name in the list. */
export function summarizeTuning(tuning: Tuning): string {
  if (tuning.isBuiltIn) return tuning.description;
  return [formatStepCount(getStepCount(tuning)), tuning.mapping && 'mapped', tuning.description]
    .filter(Boolean)
    .join(' · ');
}

/** The groups that have a match, the user's own first. Each term of `query` must occur. */
export function groupTunings(userTunings: readonly Tuning[], query: string): TuningGroup[] {
  const terms = getSearchTerms(query);
  const isMatch = (tuning: Tuning, groupTitle: string): boolean => {
    // Users type a hyphen where a name has an en dash.
    const name = `${tuning.name} ${tuning.name.replace(/–/g, '-')}`;
    const text = foldText(
      `${name} ${tuning.description} ${formatStepCount(getStepCount(tuning))} ${groupTitle}`,
    );
    return terms.every((term) => text.includes(term));
  };
  const groups = [{ id: 'user', title: 'Your tunings', tunings: userTunings }, ...BUILT_IN_GROUPS];
  if (terms.length === 0) return groups.filter(({ tunings }) => tunings.length > 0);
  return groups
    .map((group) => ({ ...group, tunings: group.tunings.filter((tuning) => isMatch(tuning, group.title)) }))
    .filter(({ tunings }) => tunings.length > 0);
}
