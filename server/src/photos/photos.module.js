import { Module } from '@nestjs/common';
import { ItemsModule } from '../items/items.module';
import { LibraryModule } from '../library/library.module';
import { PhotosController } from './photos.controller';
import { PhotosRepository } from './photos.repository';
import { PhotosService } from './photos.service';

@Module({
  imports: [ItemsModule, LibraryModule],
  controllers: [PhotosController],
  providers: [PhotosRepository, PhotosService],
})
export class PhotosModule {}
