import { encodeOfflineRequest } from './offlineRenderer';

test('a script that is a view of a larger buffer is passed without the words around it', () => {
  const script = Float64Array.of(9, 1, 2, 9).subarray(1, 3);
  const request = encodeOfflineRequest({ script, quality: 'offlineHQ', lengthSeconds: 5, tailSeconds: 2 });
  expect([...new Float64Array(request.script)]).toEqual([1, 2]);
});
