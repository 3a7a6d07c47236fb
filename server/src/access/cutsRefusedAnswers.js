import { Dependencies, Injectable, UseInterceptors } from '@nestjs/common';
import { concatMap } from 'rxjs';
import { OpenAnswers } from './openAnswers';

@Injectable()
@Dependencies(OpenAnswers)
class CutAfterChange {
  constructor(openAnswers) {
    this.openAnswers = openAnswers;
  }

  intercept(context, handler) {
    const isChange = context.switchToHttp().getRequest().method !== 'GET';
    return handler.handle().pipe(
      concatMap(async result => {
        if (isChange) {
          await this.openAnswers.cutRefused();
        }
        return result;
      }),
    );
  }
}

/** For a change that may take a right away. The transfers that lose it end before it answers. */
export const CutsRefusedAnswers = () => UseInterceptors(CutAfterChange);
