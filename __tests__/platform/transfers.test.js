import fc from 'fast-check';
import { createTransfers } from '../../src/platform/createTransfers';
import { createFakeFiles } from '../../test/app/fakes/files';

const FILM = Buffer.from('The quick brown fox jumps over the lazy dog');
const JOB = {
  url: 'http://server.test/film',
  path: 'film/video.mp4',
  etag: '"one"',
  bytesTotal: FILM.length,
};

function partOf(range) {
  const [first, last = FILM.length] = range.match(/\d+/g).map(Number);
  return FILM.subarray(first, last + 1);
}

/** A phone whose next request meets what `attempt` is given. */
function createPhone({ pieceBytes } = {}) {
  const files = createFakeFiles();
  const requests = [];

  async function answer(
    request,
    { status, etag = JOB.etag, hidesHeaders, cutAt, onCut },
  ) {
    const isMatch = request.headers['If-Range'] === etag;
    const asked = isMatch ? partOf(request.headers.Range) : FILM;
    const body = status ? Buffer.from('Expired') : asked;
    request.onResponse({
      status: status ?? (isMatch ? 206 : 200),
      etag: hidesHeaders ? null : etag,
    });
    files.openForWriting(request.path).write(body.subarray(0, cutAt));
    request.onProgress(cutAt ?? body.length);
    if (cutAt !== undefined) {
      await onCut?.();
      throw new Error('Connection reset');
    }
  }

  function start(trouble = {}, job = JOB) {
    const fetchToFile = request => {
      requests.push(request);
      const finished = Promise.resolve().then(() => answer(request, trouble));
      return { finished, cancel() {} };
    };
    return createTransfers({ files, fetchToFile, pieceBytes }).start(job);
  }

  return {
    files,
    requests,
    start,
    attempt: (trouble, job) => start(trouble, job).finished,
    saved: () => files.contents.get(JOB.path),
    killAt: cutAt =>
      new Promise(resolve => {
        const onCut = () => new Promise(() => resolve());
        start({ cutAt, onCut }).finished.then(resolve);
      }),
  };
}

test('a finished download leaves the file and nothing else', async () => {
  const phone = createPhone();
  expect(await phone.attempt()).toEqual({
    outcome: 'complete',
    bytesDone: FILM.length,
  });
  expect([...phone.files.contents]).toEqual([[JOB.path, FILM]]);
});

test('a cut-off download resumes from the byte where it stopped', async () => {
  const phone = createPhone();
  expect(await phone.attempt({ cutAt: 10 })).toEqual({
    outcome: 'interrupted',
    bytesDone: 10,
  });
  await phone.attempt();
  expect(phone.requests[1].headers).toEqual({
    Range: 'bytes=10-',
    'If-Range': JOB.etag,
  });
  expect(phone.saved()).toEqual(FILM);
});

test('a resumed download needs room for only one piece more than its file', async () => {
  const phone = createPhone({ pieceBytes: 8 });
  await phone.attempt({ cutAt: 1 });
  phone.files.capacityBytes = FILM.length + 10;
  await phone.attempt();
  expect(phone.saved()).toEqual(FILM);
});

test('what arrived before the app was killed is not fetched again', async () => {
  const phone = createPhone();
  await phone.killAt(12);
  await phone.attempt();
  expect(phone.requests[1].headers.Range).toBe('bytes=12-');
});

test('progress counts the bytes of earlier attempts', async () => {
  const phone = createPhone();
  const onProgress = jest.fn();
  await phone.attempt({ cutAt: 10 });
  await phone.attempt({ cutAt: 5 }, { ...JOB, onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(15);
});

test('the error page of an expired address stays out of the file', async () => {
  const phone = createPhone();
  await phone.attempt({ cutAt: 10 });
  expect(await phone.attempt({ status: 403 })).toEqual({
    outcome: 'refused',
    status: 403,
    bytesDone: 10,
  });
});

test.each([
  ['Android', false],
  ['iOS, which hides the headers', true],
])(
  'a file that changed on the server starts again on %s',
  async (_, hidesHeaders) => {
    const phone = createPhone();
    await phone.attempt({ cutAt: 10, hidesHeaders });
    const result = await phone.attempt({ etag: '"two"', hidesHeaders });
    expect(result.outcome).toBe('changed');
    expect(phone.files.contents.size).toBe(0);
  },
);

test('a file shorter than promised is not called complete', async () => {
  const result = await createPhone().attempt(
    {},
    { ...JOB, bytesTotal: FILM.length + 1 },
  );
  expect(result.outcome).toBe('interrupted');
});

test('a file with no ETag starts afresh', async () => {
  const phone = createPhone();
  const job = { url: JOB.url, path: JOB.path };
  await phone.attempt({ cutAt: 10 }, job);
  await phone.attempt({}, job);
  expect(phone.saved()).toEqual(FILM);
});

test('a full disk is told apart from a lost connection', async () => {
  const phone = createPhone();
  phone.files.capacityBytes = 20;
  expect((await phone.attempt()).outcome).toBe('noSpace');
});

test('a download cancelled at once asks the server for nothing', async () => {
  const phone = createPhone();
  const transfer = phone.start();
  transfer.cancel();
  expect((await transfer.finished).outcome).toBe('cancelled');
  expect(phone.requests).toEqual([]);
});

test("after any run of mishaps the file equals the server's", async () => {
  const mishaps = {
    cut: (phone, cutAt) => phone.attempt({ cutAt }),
    kill: (phone, cutAt) => phone.killAt(cutAt),
    refuse: phone => phone.attempt({ status: 403 }),
    async fill(phone, capacityBytes) {
      phone.files.capacityBytes = capacityBytes;
      await phone.attempt();
      phone.files.capacityBytes = Infinity;
    },
  };
  const mishap = fc.tuple(
    fc.constantFrom(...Object.keys(mishaps)),
    fc.nat(FILM.length + 20),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(mishap), async run => {
      const phone = createPhone({ pieceBytes: 8 });
      for (const [kind, bytes] of run) {
        await mishaps[kind](phone, bytes);
      }
      expect((await phone.attempt()).outcome).toBe('complete');
      expect(phone.saved()).toEqual(FILM);
    }),
    { seed: 7, numRuns: 500 },
  );
});
