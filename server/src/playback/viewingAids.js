import { Injectable } from '@nestjs/common';

@Injectable()
export class ViewingAids {
  async describe() {
    return {};
  }
  textSubtitles() {
    return [];
  }
  pictureSubtitleParts() {
    return null;
  }
}
