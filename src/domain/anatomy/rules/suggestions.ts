// What to try next, for a patch so plain that there is little to explain.
import type { AnatomyCard } from '../card';
import type { SoundModel } from '../model/soundModel';

const EFFECT_SWITCHES = [
  'driveEnabled',
  'phaserEnabled',
  'chorusEnabled',
  'delayEnabled',
  'reverbEnabled',
] as const;

export function suggestNextSteps({ params, routes }: SoundModel): AnatomyCard[] {
  if (routes.length > 0) return [];
  const cards: AnatomyCard[] = [];
  if (params.unisonVoiceCount === 1) {
    cards.push({
      ruleId: 'try-unison',
      partName: 'Unison',
      title: 'One copy keeps it narrow',
      body: 'Each note plays once, with no stereo spread of its own. Set Voices to 3 for slightly detuned copies on both sides.',
      picture: { kind: 'unison' },
      target: { parameterId: 'unisonVoiceCount' },
    });
  }
  cards.push({
    ruleId: 'try-lfo',
    partName: 'Matrix',
    title: 'Nothing is wired to move',
    body: 'All eight Matrix rows are empty. Connect LFO 1 to Osc 1 fine, at about 10%, and the pitch starts to waver.',
    picture: { kind: 'lfo', lfo: 'lfo1' },
    target: { slotIndex: 0 },
  });
  if (EFFECT_SWITCHES.every((id) => params[id] === 0)) {
    cards.push({
      ruleId: 'try-reverb',
      partName: 'Reverb',
      title: 'It is completely dry',
      body: 'No effect is on, so it seems to come from right beside your ear. Switch on the reverb to put it in a room.',
      picture: { kind: 'effect', effect: 'reverb' },
      target: { parameterId: 'reverbEnabled' },
    });
  }
  return cards;
}
