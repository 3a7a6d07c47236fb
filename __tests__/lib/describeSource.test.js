import { SOURCE_TYPES } from '../../contract/sources';
import {
  describeSource,
  sourceTypesOf,
} from '../../contract/wording/describeSource';

const describeWith = fields =>
  describeSource({
    state: 'online',
    problem: null,
    counts: {},
    scan: {},
    ...fields,
  });

test('a Studio server offers every type that the contract has', () => {
  expect(sourceTypesOf('studio')).toEqual(SOURCE_TYPES);
});

test('a standard server offers no camera clips', () => {
  expect(sourceTypesOf('standard')).not.toContain('studio');
});

test('a source at rest says what it holds, the larger unit first', () => {
  const counts = { episode: 1200, extra: 2, series: 3 };
  expect(describeWith({ counts }).detail).toBe('3 series · 1,200 episodes');
});

test('a scan that is still walking counts what it has found', () => {
  const scan = {
    isIndexing: true,
    filesFound: 12,
    filesToRead: 0,
    filesRead: 0,
  };
  expect(describeWith({ scan })).toMatchObject({
    detail: 'Looking through the folder · 12 files found',
    fraction: 0,
  });
});

test.each([
  ['offline', 'Offline'],
  ['online', 'Scan failed'],
])("an %s source with a problem gives the server's reason", (state, label) => {
  expect(describeWith({ state, problem: 'No answer.' })).toEqual({
    label,
    detail: 'No answer.',
    isTrouble: true,
  });
});
