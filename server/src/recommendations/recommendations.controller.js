import { Controller, Dependencies, Get } from '@nestjs/common';
import { ForProfile, Viewer } from '../access/marks';
import { Args, IdParam } from '../http/args';
import { RecommendationsService } from './recommendations.service';

@Controller()
@Dependencies(RecommendationsService)
export class RecommendationsController {
  constructor(recommendations) {
    this.recommendations = recommendations;
  }

  @Get('items/:id/similar')
  @ForProfile()
  @Args(Viewer(), IdParam())
  similar(viewer, id) {
    return this.recommendations.similarTo(viewer, id);
  }
}
