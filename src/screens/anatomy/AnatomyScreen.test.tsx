import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { NO_OVERRIDES, encodeOverrides } from '@/domain/engine/messages';
import { MessageType } from '@/domain/engine/protocol';
import { TELEMETRY_OFFSETS } from '@/domain/engine/telemetry';
import { PARAMETER_BY_ID } from '@/domain/patch/parameters';
import { VisibilityContext } from '@/session/useTelemetry';
import { loadWasmModule } from '@dev/engine/nodeEngine';
import { renderAudio } from '@dev/engine/offlineRender';
import { fireLayout, renderWithInstrument } from '@dev/testing/renderWithInstrument';
import { createTestInstrument } from '@dev/testing/testInstrument';
import { createTestServices } from '@dev/testing/testServices';

import { AnatomyScreen } from './AnatomyScreen';

const wasm = loadWasmModule();
const CLEARED = encodeOverrides(NO_OVERRIDES);
/** By rule order the filter precedes the reverb; by measurement it follows. */
const PARAMS = { filterCutoffHz: 14000, reverbEnabled: 1, reverbMix: 0.6 };

function advanceTime(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function openAnatomy() {
  const services = await createTestServices();
  jest.useFakeTimers();
  const { engine } = services;
  services.offlineRenderer.renderAudio = jest.fn(async (request) => renderAudio(wasm, request));
  const playback = { isPlaying: false };
  engine.startPlayback = () => (playback.isPlaying = true);
  engine.stopPlayback = () => (playback.isPlaying = false);
  const instrument = createTestInstrument(services);
  instrument.session.actions.setParameters(PARAMS);
  const onRender = jest.fn();
  function Tab() {
    const [isVisible, setIsVisible] = useState(true);
    onRender(setIsVisible);
    return (
      <VisibilityContext value={isVisible}>
        <AnatomyScreen />
      </VisibilityContext>
    );
  }
  renderWithInstrument(<Tab />, instrument);
  fireLayout('anatomy-screen', { width: 393, height: 520 });
  return {
    ...instrument.session,
    services,
    playback,
    hide: () => act(() => onRender.mock.lastCall[0](false)),
    getOverrides: () => engine.messages.findLast(([type]) => type === MessageType.setOverrides) ?? CLEARED,
  };
}

function getOrder() {
  return screen.getAllByTestId(/anatomy-card-(filter|reverb)/).map(({ props }) => props.testID);
}

function getHoldHandlers() {
  return getByGestureTestId('hear-without-reverb-hold').handlers;
}

async function holdButton() {
  act(() => getHoldHandlers().onStart());
  await advanceTime(0);
}

afterEach(() => jest.useRealTimers());

test('the text follows a change within 300 ms, without waiting for a render', async () => {
  const { actions, services } = await openAnatomy();
  services.offlineRenderer.renderAudio = () => new Promise(() => {});
  act(() => actions.setParameter('filterCutoffHz', 700));
  await advanceTime(300);
  expect(screen.getByText(/above 700\sHz/)).toBeTruthy();
});

test('cards are reordered once they are measured', async () => {
  await openAnatomy();
  const initialOrder = getOrder();
  await advanceTime(200);
  expect(getOrder()).toEqual([...initialOrder].reverse());
});

test('cards keep their order until the finger has left', async () => {
  await openAnatomy();
  const initialOrder = getOrder();
  fireEvent(screen.getByTestId('anatomy-scroll'), 'touchStart');
  await advanceTime(2000);
  const touchedOrder = getOrder();
  fireEvent(screen.getByTestId('anatomy-scroll'), 'touchEnd');
  await advanceTime(1000);
  expect([touchedOrder, getOrder()]).toEqual([initialOrder, [...initialOrder].reverse()]);
});

test('a hidden screen renders no audio', async () => {
  const { actions, services, hide } = await openAnatomy();
  hide();
  act(() => actions.setParameter('filterCutoffHz', 700));
  await advanceTime(1000);
  expect(services.offlineRenderer.renderAudio).not.toHaveBeenCalled();
});

test('holding Hear without overrides the part in the engine', async () => {
  const { getOverrides } = await openAnatomy();
  await holdButton();
  expect(getOverrides().slice(-2)).toEqual([PARAMETER_BY_ID.reverbEnabled.address, 0]);
});

test('Hear without leaves the session untouched', async () => {
  const { store } = await openAnatomy();
  const state = store.getState();
  await holdButton();
  expect(store.getState()).toBe(state);
});

test.each([
  [0, true],
  [2, false],
])('with %d held notes, whether the phrase plays is %s', async (heldNoteCount, isPlaying) => {
  const { services, playback } = await openAnatomy();
  services.engine.telemetry[TELEMETRY_OFFSETS.heldNoteCount] = heldNoteCount;
  await holdButton();
  expect(playback.isPlaying).toBe(isPlaying);
});

test('releasing restores the part', async () => {
  const { getOverrides } = await openAnatomy();
  await holdButton();
  act(() => getHoldHandlers().onFinalize());
  expect(getOverrides()).toEqual(CLEARED);
});

test('a release before the gain is measured leaves no override', async () => {
  const { getOverrides, playback } = await openAnatomy();
  act(() => getHoldHandlers().onStart());
  act(() => getHoldHandlers().onFinalize());
  await advanceTime(0);
  expect([getOverrides(), playback.isPlaying]).toEqual([CLEARED, false]);
});

test.each([
  ['a patch change', ({ actions }) => act(() => actions.setParameter('osc1Pan', 0.5))],
  ['leaving the tab', ({ hide }) => hide()],
  ['unmounting', () => screen.unmount()],
])('%s restores the part and stops the phrase', async (_, interrupt) => {
  const context = await openAnatomy();
  await holdButton();
  interrupt(context);
  expect([context.getOverrides(), context.playback.isPlaying]).toEqual([CLEARED, false]);
});

test('a tap, as from a screen reader, bypasses the part for one phrase', async () => {
  const { getOverrides } = await openAnatomy();
  fireEvent.press(screen.getByTestId('hear-without-reverb'));
  await advanceTime(2000);
  const overridesDuringPhrase = getOverrides();
  await advanceTime(500);
  expect([overridesDuringPhrase, getOverrides()]).toEqual([
    expect.arrayContaining([PARAMETER_BY_ID.reverbEnabled.address]),
    CLEARED,
  ]);
});
