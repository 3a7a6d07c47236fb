import {
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Put,
  Query,
} from '@nestjs/common';
import {
  folderChanges,
  folderChoice,
  folderEdits,
  itemEdits,
} from '../../../contract/edits';
import { ForOwner, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { EditsService } from './edits.service';

@Controller()
@Dependencies(EditsService)
export class EditsController {
  constructor(edits) {
    this.edits = edits;
  }

  @Get('items/:id/edits')
  @ForOwner()
  @Args(Viewer(), IdParam())
  describe(viewer, id) {
    return this.edits.describe(viewer, id);
  }

  @Patch('items/:id')
  @HttpCode(204)
  @ForOwner()
  @Args(Viewer(), IdParam(), Body({ schema: itemEdits }))
  editItem(viewer, id, fields) {
    return this.edits.editItem(viewer, id, fields);
  }

  @Delete('items/:id/edits')
  @HttpCode(204)
  @ForOwner()
  @Args(Viewer(), IdParam())
  undoItem(viewer, id) {
    return this.edits.undoItem(viewer, id);
  }

  @Put('sources/:id/edits')
  @ForOwner()
  @Args(IdParam(), Body({ schema: folderEdits }))
  editFolder(sourceId, fields) {
    return this.edits.editFolder(sourceId, fields);
  }

  @Patch('sources/:id/edits')
  @ForOwner()
  @Args(IdParam(), Body({ schema: folderChanges }))
  changeFolder(sourceId, changes) {
    return this.edits.changeFolder(sourceId, changes);
  }

  @Delete('sources/:id/edits')
  @HttpCode(204)
  @ForOwner()
  @Args(IdParam(), Query({ schema: folderChoice }))
  async undoFolder(sourceId, { folder }) {
    await this.edits.editFolder(sourceId, { folder });
  }
}
