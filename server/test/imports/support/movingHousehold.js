import fs from 'node:fs/promises';
import { afterEach, beforeEach } from 'node:test';
import omit from 'lodash/omit';
import once from 'lodash/once';
import { busyHousehold } from '../../removal/support';
import { madeUnique, MediaFolder } from '../../scanner/support/mediaFolder';
import { makeMedia } from '../../support/media';
import { scratchFolder } from '../../support/scratch';
import { importFolder } from './importing';
import { writePlex } from './writePlex';

export const ADA = { id: '1', name: 'Ada' };
export const BEN = { id: '2', name: 'Ben' };

export const HARBOUR_FILE = 'Harbour (2001)/Harbour (2001).mp4';

/** The film as a server in a container knows it. */
export const HARBOUR = {
  key: 'harbour',
  kind: 'movie',
  paths: [`/data/films/${HARBOUR_FILE}`],
  title: 'Harbour',
  year: 2001,
  description: 'A pilot comes home.',
};

const longVideo = once(() =>
  makeMedia(
    `${scratchFolder()}/long.mp4`,
    '-f lavfi -i testsrc2=s=64x36:r=1/600:d=7200 -pix_fmt yuv420p -bf 0',
  ).then(fs.readFile),
);

/** A media folder of these videos, each of which is two hours long. */
export async function longVideos(...files) {
  const media = new MediaFolder();
  for (const file of files) {
    await media.write(file, madeUnique(await longVideo()));
  }
  return media;
}

/** A shared household beside a Plex folder, with no import between tests. */
export function movingHousehold(settings) {
  afterEach(async () => {
    for (const { id } of await home.ask('/imports')) {
      await home.takeBack({ id });
    }
  });
  const home = busyHousehold(settings);
  beforeEach(() => {
    home.plexFolder = scratchFolder();
  });
  return Object.assign(home, {
    async addVideos(type, ...files) {
      const media = await longVideos(...files);
      await home.add(type, media);
      return media;
    },
    /** Writes the library into the folder, and imports it with Ada as the owner. */
    bring(library, { folder = home.plexFolder, ...choices } = {}) {
      writePlex(folder, { accounts: [ADA, BEN], ...library });
      const profiles = { [ADA.id]: home.owner.profile.id };
      return importFolder(home.owner, folder, { profiles, ...choices });
    },
    takeBack: ({ id }) => home.owner.delete(`/imports/${id}`).expect(204),
    async only(kind) {
      const [item] = await home.list(kind);
      return home.open(item);
    },
    /** The only film without its versions, which fill in once it has been opened and probed. */
    filmToCompare: async () => omit(await home.only('movie'), 'versions'),
  });
}
