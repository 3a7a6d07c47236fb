import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { boxesIn, boxesOfStream } from '../../src/formats/mp4Boxes';

const LONG_BOX_THEN_SHORT = Buffer.from(
  '\0\0\0\x01mdat\0\0\0\0\0\0\0\x14film' + '\0\0\0\x0dmoovindex',
);
const TEXTS = ['mdat: film', 'moov: index'];

const textOf = ({ type, content }) => `${type}: ${content}`;

test('a box may state its length in 64 bits', () => {
  assert.deepEqual([...boxesIn(LONG_BOX_THEN_SHORT)].map(textOf), TEXTS);
});

test('boxes that arrive a byte at a time are given whole', async () => {
  const chunks = [...LONG_BOX_THEN_SHORT].map(byte => Buffer.of(byte));
  const boxes = await Readable.from(boxesOfStream(chunks)).toArray();
  assert.deepEqual(boxes.map(textOf), TEXTS);
});
