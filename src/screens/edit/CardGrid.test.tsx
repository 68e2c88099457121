import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { PARAMETERS } from '@/domain/patch/parameters';
import { createPatch } from '@/domain/patch/patch';
import { selectPatch } from '@/session/sessionState';
import { fireDrag } from '@dev/testing/gestures';
import { fireLayout, renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { CardGrid } from './CardGrid';
import { CARD_IDS, getTargetCard } from './cardLayout';
import { HighlightContext } from './Highlight';

const GRAPH_SIZE = { width: 337, height: 104 };
const LFO_SLOT = { source: 'lfo1', destination: 'osc1Pan', amount: 0.25 };

async function renderCards(cardIds, description, serviceOverrides) {
  const services = { ...(await createTestServices()), ...serviceOverrides };
  const instrument = createTestInstrument(services);
  const { store, actions } = instrument.session;
  actions.editPatch((patch) => void Object.assign(patch, createPatch(description)));

  let setHighlight;
  function Cards() {
    const [highlight, setState] = useState(null);
    setHighlight = setState;
    return (
      <HighlightContext value={highlight}>
        <CardGrid cardIds={cardIds} />
      </HighlightContext>
    );
  }
  renderWithInstrument(<Cards />, instrument);
  for (const { props } of screen.queryAllByTestId(/^graph-/)) fireLayout(props.testID, GRAPH_SIZE);
  return {
    services,
    actions,
    getPatch: () => selectPatch(store.getState()),
    setTarget: (target) => act(() => setHighlight({ target })),
  };
}

function pressControls(...testIds) {
  for (const testId of testIds) fireEvent.press(screen.getByTestId(testId));
}

test.each(CARD_IDS.filter((cardId) => cardId !== 'matrix'))(
  'each parameter of the %s card is shown and outlined as a target',
  async (cardId) => {
    const { setTarget } = await renderCards([cardId]);
    const ids = PARAMETERS.map(({ id }) => id).filter(
      (parameterId) => getTargetCard({ parameterId }) === cardId,
    );
    const reachedIds = ids.filter((parameterId) => {
      setTarget({ parameterId });
      const control = screen.queryByTestId(
        new RegExp(`^(knob|toggle|picker|stepper|segmented)-${parameterId}$`),
      );
      return control !== null && screen.queryByTestId(`highlight-${parameterId}`) !== null;
    });
    expect(reachedIds).toEqual(ids);
  },
);

test('every parameter belongs to a card that has controls', () => {
  const cardIds = new Set(PARAMETERS.map(({ id }) => getTargetCard({ parameterId: id })));
  expect([...cardIds, 'matrix'].sort()).toEqual(CARD_IDS.toSorted());
});

test('a knob drag renders nothing but the knob, its graph and the card of its macro', async () => {
  await renderCards(CARD_IDS, {
    params: { filterCutoffHz: 1000 },
    macros: [{ name: 'Bright', targets: [{ paramId: 'filterCutoffHz', min: 0, max: 0.2 }] }],
  });
  // A component that renders gives its elements new props objects.
  const getElements = () => screen.root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(getElements().map(({ props }) => props));
  await fireDrag('knob-filterCutoffHz-pan', [
    [0, -10],
    [0, -20],
  ]);

  const findOwner = (element) =>
    /^(knob-\w+|graph-filter|card-\w+)$/.test(element.props.testID) || !element.parent
      ? element.props.testID
      : findOwner(element.parent);
  const owners = getElements()
    .filter(({ props }) => !previousProps.has(props))
    .map(findOwner);
  expect(new Set(owners)).toEqual(new Set(['graph-filter', 'knob-filterCutoffHz', 'card-macros']));
});

describe('graph handles', () => {
  test('the filter handle sets the cutoff and the resonance', async () => {
    const { getPatch } = await renderCards(['filter'], { params: { filterCutoffHz: 200 } });
    const decadeWidth = GRAPH_SIZE.width / Math.log10(24000 / 16);
    await fireDrag('handle-filter-pan', [
      [10, 0],
      [decadeWidth, -45],
    ]);
    expect(getPatch().params).toMatchObject({ filterCutoffHz: 2000, filterResonance: 0.5 });
  });

  test('the release handle lengthens the release of the selected envelope', async () => {
    const { getPatch } = await renderCards(['envelope']);
    pressControls('envelope-tab-env3');
    await fireDrag('handle-release-pan', [[-200, 0]]);
    expect(getPatch().params).toMatchObject({ env1ReleaseSeconds: 0.1, env3ReleaseSeconds: 20 });
  });

  test('a drag along one axis leaves the value of the other exact', async () => {
    const { getPatch } = await renderCards(['envelope'], { params: { env1SustainLevel: 0.625 } });
    await fireDrag('handle-decay-pan', [[20, 0]]);
    expect(getPatch().params.env1SustainLevel).toBe(0.625);
  });
});

test('the waveform picker selects a wavetable', async () => {
  await renderCards(['osc1']);
  pressControls('picker-osc1Waveform', 'option-glass');
  expect(screen.getByTestId('picker-osc1Waveform')).toHaveTextContent('Wavetable · Glass');
});

test('unison 7 of 14 voices shows that two notes can sound', async () => {
  const { actions } = await renderCards(['unison'], { params: { unisonVoiceCount: 7 } });
  act(() => actions.updateSettings({ maxVoices: 14 }));
  expect(screen.getByText('Up to 2 notes')).toBeOnTheScreen();
});

test.each([
  ['sine', 'lfo-dot'],
  ['sampleAndHold', 'lfo-output-line'],
  ['smoothRandom', 'lfo-output-line'],
])('the live marker of a %s LFO is %s', async (lfo1Waveform, expectedTestId) => {
  await renderCards(['lfo'], { params: { lfo1Waveform } });
  expect(screen.getByTestId(/^lfo-(dot|output-line)$/).props.testID).toBe(expectedTestId);
});

describe('the matrix', () => {
  test('fills a slot from a source and a destination', async () => {
    const { getPatch } = await renderCards(['matrix']);
    pressControls('slot-7-add', 'menu-slide', 'destination-reverbMix');
    expect(getPatch().modSlots[7]).toEqual({ source: 'slide', destination: 'reverbMix', amount: 0.25 });
  });

  test('changes nothing if no destination is chosen', async () => {
    const { getPatch } = await renderCards(['matrix']);
    pressControls('slot-0-add', 'menu-slide', 'sheet-close');
    expect(getPatch()).toEqual(createPatch());
  });

  test('sets a negative amount with the slider', async () => {
    const { getPatch } = await renderCards(['matrix'], { modSlots: [LFO_SLOT] });
    await fireDrag('slot-0-amount-pan', [[-75, 0]]);
    expect(getPatch().modSlots[0].amount).toBe(-0.5);
  });

  test('removes a slot', async () => {
    await renderCards(['matrix'], { modSlots: [LFO_SLOT] });
    pressControls('slot-0-destination', 'slot-remove');
    expect(screen.getByText('0 of 8')).toBeOnTheScreen();
  });

  test('outlines a slot that is the target', async () => {
    const { setTarget } = await renderCards(['matrix'], { modSlots: [LFO_SLOT] });
    setTarget({ slotIndex: 0 });
    expect(screen.getByTestId('highlight-0')).toBeOnTheScreen();
  });
});

describe('a source without a destination', () => {
  test('is connected through the first empty slot', async () => {
    const { getPatch } = await renderCards(['lfo'], { modSlots: [LFO_SLOT] });
    pressControls('lfo-tab-lfo2', 'connect-lfo2', 'destination-filterCutoffHz');
    expect(getPatch().modSlots[1]).toEqual({ source: 'lfo2', destination: 'filterCutoffHz', amount: 0.25 });
  });

  test('cannot be connected while the matrix is full', async () => {
    await renderCards(['lfo'], { modSlots: Array(8).fill(LFO_SLOT) });
    pressControls('lfo-tab-lfo2');
    expect(screen.getByTestId('connect-lfo2')).toBeDisabled();
  });

  test.each([
    [0, 1],
    [2, 0],
  ])('with filterEnvOctaves=%d, envelope 2 shows %d hints', async (filterEnvOctaves, expectedCount) => {
    await renderCards(['envelope'], { params: { filterEnvOctaves } });
    pressControls('envelope-tab-env2');
    expect(screen.queryAllByTestId('unconnected-env2')).toHaveLength(expectedCount);
  });
});

describe('macros', () => {
  function renameMacro(name) {
    pressControls('macro-tab-2', 'macro-rename');
    fireEvent.changeText(screen.getByTestId('prompt-input'), name);
    pressControls('sheet-confirm');
  }

  test('a renamed macro labels its knob', async () => {
    await renderCards(['macros']);
    renameMacro(' Space ');
    expect(screen.getByTestId('knob-macro3')).toHaveAccessibleName('Space');
  });

  test.each([
    ['  ', 'Give the macro a name.'],
    ['Thirteen long', 'Use at most 12 characters. This has 13.'],
  ])('the name "%s" is refused', async (name, expectedMessage) => {
    await renderCards(['macros']);
    renameMacro(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a target is added from the list of controls', async () => {
    const { getPatch } = await renderCards(['macros']);
    pressControls('macro-add-target', 'destination-fmAmount');
    expect(getPatch().macros[0].targets).toEqual([{ paramId: 'fmAmount', min: 0, max: 0.5 }]);
  });

  test("a target's range is in the unit of its knob", async () => {
    await renderCards(['macros'], {
      params: { filterCutoffHz: 200 },
      macros: [{ name: 'Bright', targets: [{ paramId: 'filterCutoffHz', min: 0, max: 1 / 3 }] }],
    });
    expect(screen.getByText('200 Hz to 2.00 kHz')).toBeOnTheScreen();
  });

  test('a target is removed', async () => {
    const { getPatch } = await renderCards(['macros'], {
      macros: [{ name: 'Grit', targets: [{ paramId: 'fmAmount', min: 0, max: 1 }] }],
    });
    pressControls('macro-target-fmAmount-remove');
    expect(getPatch().macros[0].targets).toEqual([]);
  });
});

describe('tempo', () => {
  afterEach(() => jest.useRealTimers());

  test('taps 600 ms apart set 100 BPM', async () => {
    const { getPatch } = await renderCards(['arp']);
    jest.useFakeTimers();
    pressControls('tap-tempo');
    jest.advanceTimersByTime(600);
    pressControls('tap-tempo');
    expect(getPatch().params.tempoBpm).toBe(100);
  });

  test("the plug-in shows the host's tempo, with no control for it", async () => {
    const { services } = await renderCards(['arp'], {}, { standalone: undefined, pluginHost: {} });
    services.engine.telemetry[TELEMETRY_OFFSETS.tempoBpm] = 87.5;
    expect(await screen.findByText('87.5 BPM')).toBeOnTheScreen();
    expect(screen.queryByTestId('tap-tempo')).toBeNull();
  });
});
