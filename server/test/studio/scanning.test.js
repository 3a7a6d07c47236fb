import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import pick from 'lodash/pick';
import { rescan } from '../support/library';
import { inspect, makeClip, writeFile } from '../support/media';
import {
  chartFrame,
  recordMovie,
  recordUnknownMxf,
  redHeader,
  shootChart,
} from './support/cards';
import { openStudio } from './support/studio';

let studio;
before(async () => {
  studio = await openStudio({ enriches: false });
});
after(() => studio.server.stop());

const titlesOf = clips => clips.map(clip => clip.title);

async function assertPlays(clip, durationSec) {
  const { format, streams } = await inspect(await studio.play(clip));
  assert.ok(streams.some(stream => stream.codec_name === 'h264'));
  assert.equal(Math.round(format.duration), durationSec);
}

describe('a CinemaDNG folder', () => {
  it("is one clip, with its camera's details", async () => {
    const clips = await studio.copyCard(at =>
      shootChart(at('Day 1/A001_C001')),
    );
    assert.deepEqual(
      clips.map(clip => pick(clip, 'kind', 'title', 'durationSec', 'takenAt')),
      [
        {
          kind: 'rawClip',
          title: 'A001_C001',
          durationSec: 0.5,
          takenAt: '2026-06-12T23:40:05',
        },
      ],
    );
    assert.deepEqual(clips[0].cameraMeta, {
      camera: 'Orrery Cine 4',
      lens: 'Prime 35',
      focalLengthMm: 35,
      iso: 800,
      shutter: '1/48',
      aperture: 'f/2.8',
      whiteBalance: 'About 2900 K',
      frameRate: 24,
      resolution: '128x96',
      format: 'CinemaDNG',
      codec: 'CinemaDNG',
      timecode: '23:40:05:12',
      reel: 'A001',
    });
  });

  it('keeps a drop-frame timecode as one', async () => {
    const shot = { timecode: '01:00:59;28', frameRate: 30000 / 1001 };
    const [clip] = await studio.copyCard(at =>
      shootChart(at('A001_C002'), shot),
    );
    assert.equal(clip.cameraMeta.timecode, '01:00:59;28');
  });

  it('goes by its own name where the frames are only counted', async () => {
    const clips = await studio.copyCard(at =>
      Promise.all(
        [8, 9, 10].map(no =>
          writeFile(at(`Kitchen/frame${no}.DNG`), chartFrame()),
        ),
      ),
    );
    assert.deepEqual(
      clips.map(clip => [clip.title, clip.durationSec]),
      [['Kitchen', 3 / 24]],
    );
  });

  it('grows, and is developed again, as the rest of it is copied', async () => {
    let folder;
    const [clip] = await studio.copyCard(at => {
      folder = at('A001_C003');
      return shootChart(folder, { frames: 24 });
    });
    await assertPlays(clip, 1);
    await shootChart(folder, { frames: 48 });
    await rescan(studio.owner);
    await assertPlays(clip, 2);
  });
});

describe('a take in several files', () => {
  it("is one clip that plays through, with its first file's timecode", async () => {
    const clips = await studio.copyCard(async at => {
      await recordMovie(
        at('A002_C004_0612XY_001.mov'),
        '-timecode 10:00:00:00',
      );
      await recordMovie(
        at('A002_C004_0612XY_002.mov'),
        '-timecode 10:00:01:00',
      );
    });
    assert.deepEqual(titlesOf(clips), ['A002_C004_0612XY']);
    assert.equal(clips[0].cameraMeta.timecode, '10:00:00:00');
    await assertPlays(clips[0], 2);
  });

  it('is not made of takes that are merely numbered', async () => {
    const clips = await studio.copyCard(async at => {
      await recordMovie(at('Interview_001.mov'));
      await recordMovie(at('Interview_002.mov'));
    });
    assert.deepEqual(titlesOf(clips), ['Interview_001', 'Interview_002']);
  });
});

describe('a format that needs no developing', () => {
  it("plays ProRes, with the details in its maker's tags", async () => {
    const [clip] = await studio.copyCard(at =>
      recordMovie(at('A003C001.mov'), '-profile:v 3', {
        'com.arri.camera.CameraModel': 'ARRI ALEXA Mini',
        'com.arri.camera.ExposureIndexAsa': 1280,
        'com.arri.camera.ShutterAngle': 1728,
        'com.arri.camera.WhiteBalanceKelvin': 4300,
        'com.arri.camera.ReelName': 'A003',
      }),
    );
    assert.deepEqual(clip.cameraMeta, {
      camera: 'ARRI ALEXA Mini',
      iso: 1280,
      shutter: '172.8°',
      whiteBalance: '4300 K',
      frameRate: 25,
      resolution: '256x144',
      format: 'ProRes',
      codec: 'ProRes 422 HQ',
      reel: 'A003',
    });
    await assertPlays(clip, 1);
  });

  it('plays DNxHR in MXF', async () => {
    const [clip] = await studio.copyCard(at =>
      recordMovie(
        at('Scene 4.mxf'),
        '-c:v dnxhd -profile:v dnxhr_sq -pix_fmt yuv422p -timecode 02:00:00:00 -f mxf',
      ),
    );
    assert.deepEqual(pick(clip.cameraMeta, 'camera', 'codec', 'timecode'), {
      codec: 'DNxHR SQ',
      timecode: '02:00:00:00',
    });
    await assertPlays(clip, 1);
  });

  it("plays a Sony card's XAVC, with its XML file's details and without its small copies", async () => {
    const clips = await studio.copyCard(async at => {
      await recordMovie(
        at('M4ROOT/CLIP/C0001.MP4'),
        '-c:v libx264 -pix_fmt yuv422p10le -c:a pcm_s16be -brand XAVC',
      );
      await makeClip(at('M4ROOT/SUB/C0001S03.MP4'), { durationSec: 1 });
      await writeFile(
        at('M4ROOT/CLIP/C0001M01.XML'),
        `<?xml version="1.0" encoding="UTF-8"?>
        <NonRealTimeMeta>
          <CreationDate value="2026-06-13T00:15:00+09:00"/>
          <Device manufacturer="Sony" modelName="ILME-FX3"/>
          <Lens modelName="FE 24mm F1.4 GM"/>
        </NonRealTimeMeta>`,
      );
    });
    assert.deepEqual(
      clips.map(({ takenAt, cameraMeta: { camera, lens, format } }) => [
        takenAt,
        camera,
        lens,
        format,
      ]),
      [['2026-06-13T00:15:00', 'Sony ILME-FX3', 'FE 24mm F1.4 GM', 'XAVC']],
    );
    await assertPlays(clips[0], 1);
  });
});

describe('a closed format', () => {
  const CLOSED = {
    'A004_C001.braw': 'Blackmagic RAW',
    'A004_C001_0612XY_001.R3D': 'REDCODE',
    'A004C001/A004C001.0000001.ari': 'ARRIRAW',
    'A004C001_260612XY_CANON.CRM': 'Cinema RAW Light',
  };
  for (const [name, format] of Object.entries(CLOSED)) {
    it(`lists ${format}, and says why it can't play`, async () => {
      const [clip] = await studio.copyCard(at =>
        writeFile(at(name), `${format} data`),
      );
      const { body } = await studio.owner
        .post(`/playback/${clip.id}`, {})
        .expect(422);
      assert.match(body.message, new RegExp(`develop ${format}.*no proxy`));
      assert.equal((await studio.detailsOf(clip)).reason, body.message);
    });
  }

  it("plays through the camera's proxy, which is no clip of its own", async () => {
    const clips = await studio.copyCard(async at => {
      await recordMovie(at('A005_C001.braw'));
      await makeClip(at('Proxy/A005_C001.mp4'), { durationSec: 1 });
    });
    assert.deepEqual(titlesOf(clips), ['A005_C001']);
    await assertPlays(clips[0], 1);
    await studio.pictureAt(clips[0].artworkUrl);
  });

  it('plays ARRIRAW in MXF through its proxy', async () => {
    const clips = await studio.copyCard(async at => {
      await recordUnknownMxf(at('A005C003.mxf'), 'ARRI');
      await recordMovie(at('A005C003_proxy.mov'));
    });
    assert.deepEqual(
      clips.map(({ cameraMeta }) => [cameraMeta.format, cameraMeta.codec]),
      [['ARRIRAW', 'ARRIRAW']],
    );
    await assertPlays(clips[0], 1);
  });

  it('starts to play once its proxy has been copied', async () => {
    let proxy;
    const [clip] = await studio.copyCard(at => {
      proxy = at('A005C002_260612XY_CANON_P.mp4');
      return recordMovie(at('A005C002_260612XY_CANON.CRM'));
    });
    await makeClip(proxy, { durationSec: 1 });
    await rescan(studio.owner);
    await assertPlays(clip, 1);
  });

  it("gives a spanned REDCODE take its header's details and its proxy's length", async () => {
    const take = 'A006_C001_0612XY.RDC/A006_C001_0612XY';
    const header = redHeader([
      [0x1001, '14:02:11:05'],
      [0x10a0, 'KOMODO 6K'],
      [0x403b, [3, 32]],
    ]);
    const clips = await studio.copyCard(async at => {
      await writeFile(at(`${take}_001.R3D`), header);
      await writeFile(at(`${take}_002.R3D`), header);
      await recordMovie(at(`${take}_001.mov`));
      await recordMovie(at(`${take}_002.mov`));
    });
    assert.deepEqual(
      clips.map(({ durationSec, cameraMeta: meta }) => [
        durationSec,
        meta.camera,
        meta.iso,
        meta.timecode,
        meta.resolution,
        meta.frameRate,
      ]),
      [[2, 'RED KOMODO 6K', 800, '14:02:11:05', '6144x3240', 23.976]],
    );
    await assertPlays(clips[0], 2);
  });

  it("reads Blackmagic RAW's exposure from its first frame", async () => {
    const [clip] = await studio.copyCard(async at => {
      const file = await recordMovie(at('A007_C001.braw'), '-an');
      const bytes = await fs.readFile(file);
      const frameHead =
        '\0\0\0\x24bmdf\0\0\0\x0cisoe\0\0\x0c\x80\0\0\0\x10aptrT2.1\0\0\0\0';
      bytes.write(frameHead, bytes.indexOf('mdat') + 4, 'latin1');
      bytes.write('brhq', bytes.lastIndexOf('stsd') + 16);
      await fs.writeFile(file, bytes);
    });
    assert.deepEqual(pick(clip.cameraMeta, 'iso', 'aperture', 'resolution'), {
      iso: 3200,
      aperture: 'T2.1',
      resolution: '256x144',
    });
  });
});
