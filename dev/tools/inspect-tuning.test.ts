import { execFileSync } from 'node:child_process';

const FIXTURES = 'src/domain/tuning/fixtures';

function inspectTuning(...args) {
  const output = execFileSync('npm', ['run', '-s', 'inspect-tuning', '--', ...args], { encoding: 'utf8' });
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('prints the pitches and the 128 key frequencies of a mapped scale', () => {
  const [line] = inspectTuning('--kbm', `${FIXTURES}/two_unmapped.kbm`, `${FIXTURES}/ji12.scl`);
  expect(line).toMatchObject({ name: 'ji12', degreeCents: expect.arrayContaining([1200]) });
  expect(line.keyFrequenciesHz).toHaveLength(128);
  expect(line.keyFrequenciesHz.slice(68, 70)).toEqual([null, expect.closeTo(440, 6)]);
});

test('prints a located error for a faulty file of a directory, and exits 0', () => {
  expect(inspectTuning(FIXTURES)).toContainEqual({
    file: `${FIXTURES}/double_slash.scl`,
    error: { code: 'invalid_pitch', lineNumber: 4, message: expect.stringContaining('3//2') },
  });
});
