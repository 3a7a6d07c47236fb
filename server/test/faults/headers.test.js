import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { HostedLocation } from '../../src/locations/hosted/hostedLocation';
import { S3Store } from '../../src/locations/hosted/s3Store';
import { cameraMetaOf, firstStated } from '../../src/reading/clips/cameraMeta';
import {
  readBlackmagicFrame,
  readProResRawFrame,
} from '../../src/reading/clips/frameHeaders';
import { readArri } from '../../src/reading/clips/readArri';
import { readCanonExif } from '../../src/reading/clips/readCanonExif';
import { readDng } from '../../src/reading/clips/readDng';
import { readMovieHeader } from '../../src/reading/clips/readMovieHeader';
import { readSonyNotes } from '../../src/reading/clips/readSonyNotes';
import { describeCompanions } from '../../src/reading/describe/describeCompanions';
import { UnreadableFile } from '../../src/reading/unreadableFile';
import { KeyframesService } from '../../src/streaming/keyframes/keyframes.service';
import { tracksOf } from '../../src/subtitles/tracksOf';
import { recording } from '../live/sources';
import { box } from '../studio/support/box';
import { chartFrame } from '../studio/support/cards';
import { startSite } from '../support/site';
import { damagedCopies, stretchedCopies } from './support/damage';
import { opened } from './support/opened';

const COPIES = 200;
const RUN_CHARS = 300_000;

const SONY_NOTES = `<?xml version="1.0" encoding="UTF-8"?><NonRealTimeMeta>
  <CreationDate value="2026-06-12T09:30:00+02:00"/><Lens modelName="FE 35"/>
  <Device manufacturer="Sony" modelName="ILME-FX3"/></NonRealTimeMeta>`;

const CAMERA_HEADERS = {
  'an ARRIRAW header': {
    sound: `${'ARRI'.padEnd(668, '\x01')}ALEXA`.padEnd(5000, '\0'),
    read: bytes => readArri(opened(bytes)),
  },
  "a Sony camera's XML file": {
    sound: SONY_NOTES,
    read: bytes => readSonyNotes(opened(bytes)),
  },
  "a Canon clip's index": {
    sound: Buffer.concat([box('free'), box('moov', box('CMT1', chartFrame()))]),
    read: async bytes => firstStated(...(await readCanonExif(opened(bytes)))),
  },
  'a Blackmagic RAW frame': {
    sound: box('bmdf', box('isoe', '\0\0\x03\x20'), box('aptr', 'f2.8\0')),
    read: readBlackmagicFrame,
  },
  'a ProRes RAW frame': {
    sound: box('prrf', '\x11'.repeat(160)),
    read: readProResRawFrame,
  },
};

async function assertDetailsOrRefusal(copies, read) {
  const canBeShown = value =>
    typeof value === 'string' || Number.isFinite(value);
  for (const bytes of copies) {
    try {
      const details = cameraMetaOf((await read(bytes)) ?? {});
      assert.ok(Object.values(details).every(canBeShown));
    } catch (error) {
      assert.ok(error instanceof UnreadableFile, error);
    }
  }
}

for (const [header, { sound, read }] of Object.entries(CAMERA_HEADERS)) {
  test(`${header}, damaged, gives details or is refused`, async () => {
    assert.notDeepEqual(cameraMetaOf(await read(Buffer.from(sound))), {});

    await assertDetailsOrRefusal(damagedCopies(sound, COPIES), read);
  });
}

test("a Sony camera's XML file with a very long run in it is read or refused", () =>
  assertDetailsOrRefusal(stretchedCopies(SONY_NOTES, RUN_CHARS), bytes =>
    readSonyNotes(opened(bytes)),
  ));

for (const track of ['tmcd', 'rtmd']) {
  test(`a clip with a damaged ${track} track gives details, or is left to ffprobe`, async () => {
    const sound = await recording(
      'clip.mov',
      '-f lavfi -i color=s=32x32:d=0.2 -preset ultrafast -timecode 01:00:00:00',
      '-metadata:s:v reel_name=A001',
    );
    sound.write(track, sound.lastIndexOf('tmcd'));
    async function read(bytes) {
      const header = await readMovieHeader(opened(bytes));
      return { ...header?.picture, ...header?.tags };
    }
    assert.ok((await read(sound)).timecode);

    await assertDetailsOrRefusal(damagedCopies(sound, COPIES), read);
  });
}

test('a DNG frame that claims thousands of tags is refused', () => {
  const head = Buffer.from('II*\0\x08\0\0\0\xff\xff', 'latin1');
  return assert.rejects(readDng(opened(Buffer.concat([head], 1e6))), /damaged/);
});

async function keyframesOf(bytes, container) {
  const openStream = (path, { start, end }) =>
    Readable.from([bytes.subarray(start, end + 1)]);
  return new KeyframesService({ of: () => ({ openStream }) }).of({
    size: bytes.length,
    durationSec: 4,
    probe: { container, startSec: 0, video: { codec: 'h264' } },
  });
}

for (const container of ['mkv', 'mp4']) {
  test(`a damaged .${container} index gives cuts inside the film, or none`, async () => {
    const sound = await recording(
      `film.${container}`,
      '-f lavfi -i color=s=32x32:r=2:d=4 -c:v libx264 -preset ultrafast -g 2',
    );
    assert.deepEqual(await keyframesOf(sound, container), [0, 1, 2, 3]);

    for (const bytes of damagedCopies(sound, COPIES)) {
      const cutsSec = (await keyframesOf(bytes, container)) ?? [];
      assert.ok(
        cutsSec.every(sec => sec >= -0.1 && sec <= 4),
        `${cutsSec}`,
      );
    }
  });
}

const trackNamesOf = companions =>
  tracksOf({ files: [{ path: 'Fog.mkv', companions }] }).map(
    ({ name }) => name,
  );

test('a damaged VobSub index still gives each track a name', async () => {
  const cue = 'timestamp: 00:00:01:000, filepos: 0\n';
  const index = `id: en, index: 0\n${cue}id: fr, index: 1\n${cue}`;
  for (const bytes of damagedCopies(index, COPIES)) {
    const files = [{ path: 'Fog.idx', size: bytes.length }];
    const companions = await describeCompanions(files, () => opened(bytes));
    assert.ok(trackNamesOf(companions).every(Boolean), `${bytes}`);
  }
});

test('a subtitle file with a garbled name is still given one in the menu', () => {
  for (const stem of damagedCopies('Fog.pt-BR.zh_Hant.hi.forced', COPIES)) {
    const [name] = trackNamesOf([{ path: `${stem}.srt`, size: 1 }]);
    assert.ok(name, `${stem}`);
  }
});

test('a damaged S3 listing gives files with sizes, or counts as an outage', async t => {
  const site = await startSite();
  t.after(site.stop);
  const store = new S3Store({ endpoint: site.url, bucket: 'reels', login: {} });
  const listing = `<ListBucketResult><IsTruncated>false</IsTruncated>
    <CommonPrefixes><Prefix>Fog/</Prefix></CommonPrefixes>
    <Contents><Key>a&amp;b.mkv</Key><Size>1234</Size></Contents></ListBucketResult>`;

  for (const bytes of damagedCopies(listing, COPIES)) {
    site.serve('/reels/', bytes);
    await new HostedLocation(store, {}).list('').then(
      ({ files }) =>
        assert.ok(
          files.every(({ size }) => size >= 0),
          `${bytes}`,
        ),
      error => assert.equal(error.code, 'EHOST'),
    );
  }
});
