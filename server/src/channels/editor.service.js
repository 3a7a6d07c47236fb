import { Dependencies, Injectable } from '@nestjs/common';
import { idsIn } from '../../../contract/channelRules';
import { SearchIndexerService } from '../search/searchIndexer.service';
import { EditorRepository } from './editor.repository';
import { LineupService } from './lineup.service';
import { LogosService } from './logos/logos.service';
import { presentChannel, summaryOf } from './presentChannel';

/** Helps the owner to make a channel. It changes nothing. */
@Injectable()
@Dependencies(
  EditorRepository,
  LineupService,
  SearchIndexerService,
  LogosService,
)
export class EditorService {
  constructor(repository, lineup, indexer, logos) {
    this.repository = repository;
    this.lineup = lineup;
    this.indexer = indexer;
    this.logos = logos;
  }

  /** A channel, with the `names` of the ids in its rules. Only an owner gets its options. */
  async describe(viewer, id) {
    const channel = await this.lineup.require(viewer, id);
    const names = await this.repository.names(viewer, idsIn(channel));
    const logoUrl = this.logos.addressOf(viewer, channel);
    const fields = viewer.profile.isOwner
      ? presentChannel(channel)
      : summaryOf(viewer, channel);
    return { ...fields, logoUrl, names };
  }

  async choices(viewer, query) {
    await this.indexer.catchUp();
    return this.repository.choices(viewer, query);
  }
}
