// Draws the app icon, the Android adaptive icon and the splash image: a pitch wheel with a major chord.
import { mkdirSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { computeStepColor } from '@/components/pitch/pitchColor';
import { colors } from '@/components/theme';
import { OCTAVE_CENTS } from '@/domain/tuning/cents';
import { getLaunchOptions } from '@dev/testing/browser';

const OUTPUT_DIRECTORY = 'assets/icons';
const IMAGE_SIZE = 1024;
const STEP_COUNT = 19;
const CHORD_STEPS = [0, 6, 11];

/** `ringRadius` is a fraction of the image size. Android shows only the central 61% of an adaptive icon for certain. */
const IMAGES = [
  { name: 'icon', ringRadius: 0.33, hasBackground: true, isMonochrome: false },
  { name: 'adaptive-foreground', ringRadius: 0.23, hasBackground: false, isMonochrome: false },
  { name: 'adaptive-monochrome', ringRadius: 0.23, hasBackground: false, isMonochrome: true },
  { name: 'splash', ringRadius: 0.4, hasBackground: false, isMonochrome: false },
];

const steps = Array.from({ length: STEP_COUNT }, (_, step) => step);
const scale = { degreeCents: steps.map((step) => ((step + 1) * OCTAVE_CENTS) / STEP_COUNT) };

/** The ring has radius 1. */
function computePoint(step: number): [number, number] {
  const angle = (2 * Math.PI * step) / STEP_COUNT;
  return [Math.sin(angle), -Math.cos(angle)];
}

function drawDot(step: number, isMonochrome: boolean): string {
  const [x, y] = computePoint(step);
  const fill = isMonochrome ? colors.text : computeStepColor(scale, step);
  const shape = CHORD_STEPS.includes(step)
    ? `r="0.165" stroke="${colors.text}" stroke-width="0.04"`
    : 'r="0.095"';
  return `<circle cx="${x}" cy="${y}" fill="${fill}" ${shape} />`;
}

function drawPage({ ringRadius, hasBackground, isMonochrome }: (typeof IMAGES)[number]): string {
  const extent = 1 / ringRadius;
  return `<body style="margin: 0; background: ${hasBackground ? colors.background : 'none'}">
    <svg style="display: block" viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}">
      <polygon points="${CHORD_STEPS.map(computePoint).join(' ')}" fill="${colors.text}" fill-opacity="0.1"
        stroke="${colors.text}" stroke-width="0.04" />
      ${steps.map((step) => drawDot(step, isMonochrome)).join('')}
    </svg>
  </body>`;
}

async function drawIcons(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(drawPage(image));
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${image.name}.png`,
      omitBackground: !image.hasBackground,
    });
  }
  await browser.close();
}

void drawIcons();
