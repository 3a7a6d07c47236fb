import { Dependencies, Injectable, UseInterceptors } from '@nestjs/common';
import { concatMap } from 'rxjs';
import { LimitsStampInterceptor } from './limitsStamp.interceptor';
import { OpenAnswersService } from './openAnswers.service';

@Injectable()
@Dependencies(OpenAnswersService, LimitsStampInterceptor)
export class CutRefusedAnswersInterceptor {
  constructor(openAnswers, limitsStamp) {
    this.openAnswers = openAnswers;
    this.limitsStamp = limitsStamp;
  }

  intercept(context, handler) {
    const request = context.switchToHttp().getRequest();
    return handler.handle().pipe(
      concatMap(async result => {
        if (request.method !== 'GET') {
          this.limitsStamp.renew();
          this.limitsStamp.putOn(request);
          await this.openAnswers.cutRefused();
        }
        return result;
      }),
    );
  }
}

/**
 * For a change that may take a right away. The transfers that lose it end before
 * it answers, and each phone hears of it at its next call.
 */
export const CutsRefusedAnswers = () =>
  UseInterceptors(CutRefusedAnswersInterceptor);
