import { Dependencies, Injectable } from '@nestjs/common';
import { idsIn } from '../../../contract/channelRules';
import { SearchIndexerService } from '../search/searchIndexer.service';
import { EditorRepository } from './editor.repository';
import { LineupService } from './lineup.service';
import { presentChannel } from './presentChannel';

/** Helps the owner to make a channel. It changes nothing. */
@Injectable()
@Dependencies(EditorRepository, LineupService, SearchIndexerService)
export class EditorService {
  constructor(repository, lineup, indexer) {
    this.repository = repository;
    this.lineup = lineup;
    this.indexer = indexer;
  }

  /** A channel, with the `names` of the ids in its rules. */
  async describe(viewer, id) {
    const channel = await this.lineup.require(viewer, id);
    const names = await this.repository.names(viewer, idsIn(channel));
    return { ...presentChannel(channel), names };
  }

  async choices(viewer, query) {
    await this.indexer.catchUp();
    return this.repository.choices(viewer, query);
  }
}
