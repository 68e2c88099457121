import { createPluginHost, POLL_INTERVAL_MS } from './pluginHost';

function setUp() {
  const revisions = { state: 4, parameters: 9 };
  const writtenTexts = [];
  const binding = {
    getHostStateRevision: () => revisions.state,
    getHostParameterRevision: () => revisions.parameters,
    writeSession: (_instanceId, sessionText) => writtenTexts.push(sessionText),
  };
  return { revisions, host: createPluginHost(binding, {}, 1), changes: [], writtenTexts };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['nothing', {}, []],
  ['many automation events', { parameters: 500 }, ['parameters']],
  ['a restored state with new values', { state: 5, parameters: 10 }, ['state']],
])('%s between two polls is reported at most once', (_name, newRevisions, expectedChanges) => {
  const { revisions, host, changes } = setUp();
  host.subscribeToChanges((change) => changes.push(change));
  Object.assign(revisions, newRevisions);
  jest.advanceTimersByTime(3 * POLL_INTERVAL_MS);
  expect(changes).toEqual(expectedChanges);
});

test('a state restored while the view was mounting is reported', () => {
  const { revisions, host, changes } = setUp();
  revisions.state += 1;
  host.subscribeToChanges((change) => changes.push(change));
  jest.advanceTimersByTime(POLL_INTERVAL_MS);
  expect(changes).toEqual(['state']);
});

test('the view cannot overwrite a restored state before it has been told of it', () => {
  const { revisions, host, writtenTexts } = setUp();
  host.subscribeToChanges(() => {});
  revisions.state += 1;
  host.writeSession('before the poll');
  jest.advanceTimersByTime(POLL_INTERVAL_MS);
  host.writeSession('after the poll');
  expect(writtenTexts).toEqual(['after the poll']);
});

test('unsubscribing stops the polling', () => {
  const unsubscribe = setUp().host.subscribeToChanges(() => {});
  unsubscribe();
  expect(jest.getTimerCount()).toBe(0);
});
