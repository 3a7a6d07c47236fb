import { Dependencies, Injectable } from '@nestjs/common';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';
import { JobsService } from '../../jobs/jobs.service';
import { inBatches } from '../inBatches';
import { ImportWorkerService } from '../importWorker.service';
import { ImportedDetailsRepository } from './importedDetails.repository';
import {
  ImportedPicturesService,
  PICTURE_ORIGIN,
} from './importedPictures.service';
import { keepRating } from './keepRating';

const ITEMS_A_BATCH = 400;
// Only one can write at a time, and the next is made ready meanwhile.
const BATCHES_AT_ONCE = 2;
const PICTURED_ITEMS_A_BATCH = 50;
const PICTURES_AT_ONCE = 2;

// Each is as wide as a phone draws it, since a backup has to hold them all.
const WIDTH_OF_ROLE = { primary: 780, season: 780, logo: 780, backdrop: 1280 };
const PORTRAIT_WIDTH = 360;

const artworkOf = ({ pictures }) =>
  Object.entries(pictures).map(([role, picture]) => ({
    ...picture,
    width: WIDTH_OF_ROLE[role],
  }));

const portraitsOf = ({ details: { people = [] } }) =>
  people
    .filter(person => person.picture)
    .map(person => ({ ...person.picture, width: PORTRAIT_WIDTH }));

/** A planned row as it is stored, with only the pictures that have been `copied`. */
function storedRowOf({ itemId, details, pictures, addedAt }, copied) {
  const stored = picture =>
    copied.has(picture?.revision)
      ? { from: PICTURE_ORIGIN, revision: picture.revision }
      : undefined;
  const people = details.people?.map(person => ({
    ...person,
    picture: stored(person.picture),
  }));
  return {
    itemId,
    details: { ...details, people },
    artwork: mapValues(pictures, stored),
    addedAt: addedAt && new Date(addedAt),
  };
}

/** Brings the rows of `planDetails` into the library, and takes them back. */
@Injectable()
@Dependencies(
  ImportedDetailsRepository,
  ImportedPicturesService,
  ImportWorkerService,
  JobsService,
)
export class ImportedDetailsService {
  // A picture that is copied but not yet stored with its item would look unused.
  #withPictures = pLimit(1);

  constructor(repository, pictures, worker, jobs) {
    this.repository = repository;
    this.pictures = pictures;
    this.worker = worker;
    this.jobs = jobs;
  }

  onModuleInit() {
    this.jobs.define('sweepImportedPictures', () => this.sweep(), {
      isHourly: true,
    });
  }

  /**
   * Drops the pictures of items that have been erased. A server with no profile may
   * have lost its database, so it keeps them all for the restore.
   */
  async sweep() {
    if (await this.repository.hasProfiles()) {
      await this.#dropUnusedPictures();
    }
  }

  async bring(run, rows) {
    const copied = new Set(await this.pictures.listRevisions());
    await inBatches(
      rows,
      { run, step: 'details', size: ITEMS_A_BATCH, atOnce: BATCHES_AT_ONCE },
      async (batch, doneCount) => {
        await this.#save(run, batch, copied);
        await this.repository.refreshStatistics(
          doneCount + batch.length,
          doneCount,
        );
      },
    );
  }

  /** Posters and stills come first, and the many portraits last. */
  async bringPictures(run, { withPictures, withPortraits }) {
    await this.#copy(run, withPictures, {
      step: 'pictures',
      picturesOf: artworkOf,
    });
    await this.#copy(run, withPortraits, {
      step: 'portraits',
      picturesOf: portraitsOf,
    });
    await this.#dropUnusedPictures();
  }

  async takeBack(run) {
    await inBatches(
      await this.repository.itemIdsOf(run.id),
      { run, step: 'takingBack', size: ITEMS_A_BATCH },
      itemIds => this.repository.remove(run.id, itemIds),
    );
    await this.#dropUnusedPictures();
  }

  async #copy(run, rows, { step, picturesOf }) {
    const copied = new Set(await this.pictures.listRevisions());
    const copyBatch = async (batch, readFile) => {
      const wanted = uniqBy(batch.flatMap(picturesOf), 'revision');
      await pLimit(PICTURES_AT_ONCE).map(wanted, async picture => {
        if (await this.pictures.copy(picture, readFile)) {
          copied.add(picture.revision);
        }
      });
      await this.#save(run, batch, copied);
    };
    await this.worker.readingPictures(run.signal, readFile =>
      inBatches(rows, { run, step, size: PICTURED_ITEMS_A_BATCH }, batch =>
        this.#withPictures(() => copyBatch(batch, readFile)),
      ),
    );
  }

  async #save(run, rows, copied) {
    const itemIds = rows.map(row => row.itemId);
    const ratings = await this.repository.ratingsOf(run.id, itemIds);
    const ratingOf = keyBy(ratings, 'itemId');
    const stored = rows.map(row => {
      const details = keepRating(row.details, ratingOf[row.itemId]);
      return storedRowOf({ ...row, details }, copied);
    });
    await this.repository.save(run.id, stored);
  }

  #dropUnusedPictures() {
    return this.#withPictures(async () =>
      this.pictures.keepOnly(await this.repository.revisionsInUse()),
    );
  }
}
