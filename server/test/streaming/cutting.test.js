import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { boxesOfStream } from '../../src/formats/mp4Boxes';
import { cutFragmentedMp4 } from '../../src/streaming/cut/cutFragmentedMp4';
import { MUXER_ARGS } from '../../src/streaming/encode/runArgs';
import { makeMedia } from '../support/media';
import { scratchFolder } from '../support/scratch';

test('a segment of fragmented MP4 is ready before the next has been read', async () => {
  const file = await makeMedia(
    path.join(scratchFolder(), 'clip.mp4'),
    '-f lavfi -i testsrc2=s=160x90:r=25:d=3 -g 25 -sc_threshold 0',
    MUXER_ARGS.fmp4,
  );
  const typesRead = [];
  async function* output() {
    for await (const box of boxesOfStream(fs.createReadStream(file))) {
      typesRead.push(box.type);
      yield box.bytes;
    }
  }
  const segmentAt = (kind, timeSec) => Math.floor(timeSec);

  const { value } = await cutFragmentedMp4(output(), { segmentAt }).next();

  assert.deepEqual([value.index, value.isClosed], [0, true]);
  assert.deepEqual(typesRead, ['ftyp', 'moov', 'moof', 'mdat']);
});
