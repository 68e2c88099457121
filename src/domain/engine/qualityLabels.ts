import type { QualityMode } from './protocol';

export const QUALITY_LABELS: Record<QualityMode, string> = {
  liveSafe: 'Live Safe',
  studio: 'Studio',
  offlineHQ: 'Offline HQ',
};
