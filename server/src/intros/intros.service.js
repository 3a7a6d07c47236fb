import { Dependencies, Injectable } from '@nestjs/common';
import { FILM_AND_TV_VIDEOS } from '../../../contract/kinds';
import { EnrichmentService } from '../enrich/enrichment.service';
import { MediaService } from '../media/media.service';
import { agreedMarkers } from './agreedMarkers';
import { compareEpisodes } from './compareEpisodes';
import { IntrosRepository } from './intros.repository';
import { markersOf } from './markersOf';
import { SoundprinterService } from './soundprinter.service';

// A fixed number keeps the work linear in the length of a season.
const NEIGHBOURS = 6;

const hasSound = version =>
  version.files.every(
    file => file.probe.audio.length > 0 && file.durationSec > 0,
  );

/** Finds intros and credits in the background, and stores them on versions. */
@Injectable()
@Dependencies(
  IntrosRepository,
  SoundprinterService,
  MediaService,
  EnrichmentService,
)
export class IntrosService {
  constructor(repository, soundprinter, media, enrichment) {
    this.repository = repository;
    this.soundprinter = soundprinter;
    this.media = media;
    this.enrichment = enrichment;
  }

  onModuleInit() {
    this.enrichment.addStep({
      name: 'chapters',
      order: 25,
      kinds: FILM_AND_TV_VIDEOS,
      run: file => this.#settleMarkers([file.versionId]),
    });
    this.enrichment.addStep({
      name: 'intros',
      order: 40,
      isHeavy: true,
      kinds: ['episode'],
      run: (file, signal) => this.#matchWithSeason(file, signal),
    });
  }

  async #matchWithSeason({ itemId, versionId }, signal) {
    const version = await this.media.open(itemId, versionId);
    if (!hasSound(version)) {
      return;
    }
    const own = await this.soundprinter.soundprintOf(version, signal);
    const sharedThemes = [];
    const others = await this.repository.neighboursOf(versionId, NEIGHBOURS);
    for (const other of others) {
      signal.throwIfAborted();
      const sides = await compareEpisodes(own, other);
      if (sides) {
        sharedThemes.push(
          { ...sides[0], versionId, otherId: other.versionId },
          { ...sides[1], versionId: other.versionId, otherId: versionId },
        );
      }
    }
    await this.repository.saveSoundprint(own, sharedThemes);
    await this.#settleMarkers([
      versionId,
      ...sharedThemes.map(shared => shared.otherId),
    ]);
  }

  async #settleMarkers(versionIds) {
    const compared = await this.repository.comparisonsOf(versionIds);
    for (const { itemId, versionId, comparisons } of compared) {
      const version = await this.media.open(itemId, versionId);
      await this.repository.saveMarkers(
        versionId,
        markersOf({ ...version, ...agreedMarkers(comparisons) }),
      );
    }
  }
}
