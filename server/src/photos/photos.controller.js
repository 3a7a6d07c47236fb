import { Controller, Dependencies, Get, Query } from '@nestjs/common';
import { pageQuery } from '../../../contract/fields';
import { calendarQuery, photosQuery } from '../../../contract/photos';
import { ForProfile, Viewer } from '../access/marks';
import { Args } from '../http/args';
import { PhotosService } from './photos.service';

@Controller('photos')
@Dependencies(PhotosService)
export class PhotosController {
  constructor(photos) {
    this.photos = photos;
  }

  @Get()
  @ForProfile()
  @Args(Viewer(), Query({ schema: photosQuery }))
  page(viewer, query) {
    return this.photos.page(viewer, query);
  }

  @Get('calendar')
  @ForProfile()
  @Args(Viewer(), Query({ schema: calendarQuery }))
  calendar(viewer, album) {
    return this.photos.calendar(viewer, album);
  }

  @Get('albums')
  @ForProfile()
  @Args(Viewer(), Query({ schema: pageQuery }))
  albums(viewer, page) {
    return this.photos.albums(viewer, page);
  }
}
