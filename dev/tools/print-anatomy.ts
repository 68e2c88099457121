// Prints the Sound Anatomy of factory presets in ranked order: npm run print-anatomy -- [NAME_REGEX]
import { describeSound } from '@/domain/anatomy/describeSound';
import { arrangeCards, rankCards } from '@/domain/anatomy/ranking';
import { FACTORY_PRESETS } from '@/domain/presets/factoryPresets';
import { measureScores } from '@/screens/anatomy/measurement';
import type { OfflineRenderer } from '@/services/synthEngine';

import { loadWasmModule } from '../engine/nodeEngine';
import { renderAudio } from '../engine/offlineRender';
import { createAnatomyInput, createPresetInput } from '../testing/anatomyInputs';

async function printAnatomy(namePattern: RegExp): Promise<void> {
  const wasm = loadWasmModule();
  const renderer: OfflineRenderer = { renderAudio: async (request) => renderAudio(wasm, request) };
  const sounds = [
    { name: 'New sound', input: createAnatomyInput() },
    ...FACTORY_PRESETS.map((preset) => ({ name: preset.name, input: createPresetInput(preset) })),
  ];
  for (const { name, input } of sounds.filter((sound) => namePattern.test(sound.name))) {
    const { summary, diagnoses, cards } = describeSound(input);
    const scores = (await measureScores(renderer, input, cards, new AbortController().signal)) ?? {};
    console.log(`\n# ${name}: ${summary.text}`);
    for (const { ruleId, title, body } of [...diagnoses, ...arrangeCards(cards, rankCards(cards, scores))]) {
      console.log(`${scores[ruleId]?.toFixed(2) ?? '   -'} ${title} | ${body}`);
    }
  }
}

void printAnatomy(new RegExp(process.argv[2] ?? '', 'i'));
