import { readMapping, readTunings } from './importTunings';
import { computeContentKey } from './tuning';

const TRIAD = 'Triad\n3\n5/4\n3/2\n2/1\n';
const MAPPING = '0\n0\n127\n60\n60\n256.0\n0\n';

function createFile(name, content) {
  const bytes = Buffer.from(content);
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
const readFiles = (...files) => readTunings(files, () => 'id');
const readScale = async (content) => (await readFiles(createFile('a.scl', content))).tunings[0];
const listMappedNames = ({ tunings }) => tunings.filter(({ mapping }) => mapping).map(({ name }) => name);

test.each([
  ['Bach 1722.scl', 'Bach 1722'],
  ['RAST.SCL', 'RAST'],
  ['mailed.scl.txt', 'mailed'],
  ['Hirajo\u0304shi  2.scl', 'Hiraj\u014dshi 2'],
  ['.scl', 'Untitled tuning'],
])('%s is named %s', async (fileName, name) => {
  expect((await readFiles(createFile(fileName, TRIAD))).tunings[0].name).toBe(name);
});

describe('pairing', () => {
  test('one scale and one mapping pair whatever their names', async () => {
    expect(
      listMappedNames(await readFiles(createFile('b.kbm', MAPPING), createFile('a.scl', TRIAD))),
    ).toEqual(['a']);
  });

  test('among several scales, a mapping goes to the one of the same name', async () => {
    const outcome = await readFiles(
      createFile('a.scl', TRIAD),
      createFile('b.scl', TRIAD),
      createFile('B.KBM', MAPPING),
    );
    expect(listMappedNames(outcome)).toEqual(['b']);
  });

  test('a mapping that could belong to either of two scales is refused', async () => {
    const outcome = await readFiles(
      createFile('a.scl', TRIAD),
      createFile('b.scl', TRIAD),
      createFile('c.kbm', MAPPING),
    );
    expect(outcome.failures).toEqual([
      { fileName: 'c.kbm', message: expect.stringContaining('which scale') },
    ]);
  });

  test('a mapping alone is refused', async () => {
    expect(await readFiles(createFile('a.kbm', MAPPING))).toEqual({
      tunings: [],
      failures: [{ fileName: 'a.kbm', message: expect.stringContaining('together with its .scl') }],
    });
  });

  test('a faulty mapping keeps its scale out too', async () => {
    expect(await readFiles(createFile('a.scl', TRIAD), createFile('a.kbm', '0\n0\n'))).toEqual({
      tunings: [],
      failures: [{ fileName: 'a.kbm', message: expect.stringContaining('line 2') }],
    });
  });

  test('a scale picked as a mapping is refused', async () => {
    const failure = await readMapping(await readScale(TRIAD), createFile('b.scl', TRIAD));
    expect(failure.message).toContain('not a keyboard mapping');
  });
});

describe('failures', () => {
  test('a count mismatch names the line and both numbers', async () => {
    const { failures } = await readFiles(createFile('a.scl', 'Short\n5\n9/8\n5/4\n3/2\n2/1\n'));
    expect(failures[0].message).toBe('This scale says it has 5 notes (line 2), but it lists 4.');
  });

  test('a faulty file does not stop the others', async () => {
    const { tunings } = await readFiles(createFile('a.scl', ''), createFile('b.scl', TRIAD));
    expect(tunings.map(({ name }) => name)).toEqual(['b']);
  });

  test('a file above 1 MB is refused unread', async () => {
    const file = { name: 'a.scl', byteCount: 2 ** 20 + 1, readBytes: jest.fn() };
    expect((await readFiles(file)).failures[0].message).toContain('1 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a file that cannot be read is reported', async () => {
    const file = { name: 'a.scl', byteCount: 10, readBytes: () => Promise.reject(new Error('EIO')) };
    expect((await readFiles(file)).failures[0].message).toContain('couldn’t be read');
  });
});

describe('the same scale saved another way has the same pitches and description', () => {
  const description = 'Größe der Terz, für Orgel';
  const text = `! a.scl\n${description}\n3\n5/4\n701.955\n2/1\n`;

  test.each([
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['CR CR LF', text.replaceAll('\n', '\r\r\n')],
    ['no final line end', text.trimEnd()],
    ['tabs and no-break spaces', text.replaceAll('\n', ' \u00a0\n\t')],
    ['UTF-8 with a BOM', `\ufeff${text}`],
    ['Latin-1', Buffer.from(text, 'latin1')],
    ['UTF-16LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
  ])('%s', async (_, content) => {
    const tuning = await readScale(content);
    expect(tuning.description).toBe(description);
    expect(computeContentKey(tuning)).toBe(computeContentKey(await readScale(text)));
  });
});

test.each(['é', 'Hirajōshi', '平調子', 'Раст', '½ comma – 5¢'])(
  'the short UTF-8 description %s stays intact',
  async (description) => {
    expect((await readScale(`${description}\n1\n2/1\n`)).description).toBe(description);
  },
);

test.each([
  ['Gro\xdf \x92', 'Groß ’'],
  ['Gr\xf6\xdfe', 'Größe'],
  ['T\xfcrk', 'Türk'],
  ['5\xa2', '5¢'],
])('the short Windows-1252 description %j reads as %s', async (byteText, description) => {
  const bytes = Buffer.from(`${byteText}\r\n3\n5/4\n3/2\n2/1\n`, 'latin1');
  expect((await readScale(bytes)).description).toBe(description);
});

test('a long UTF-8 file keeps its description', async () => {
  expect((await readScale(`平調子\n1\n2/1\n${'! 平調子\n'.repeat(5000)}`)).description).toBe('平調子');
});
