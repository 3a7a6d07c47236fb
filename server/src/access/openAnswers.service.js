import { HttpException, Injectable } from '@nestjs/common';

/**
 * The answers that are still being sent. A film or a station is one answer that
 * lasts for hours, so the right to it can end while it is under way.
 */
@Injectable()
export class OpenAnswersService {
  #checks = new Map();

  /** `check()` rejects with a refusal once the caller may not have `response`. */
  watch(response, check) {
    if (!response.closed) {
      this.#checks.set(response, check);
      response.once('close', () => this.#checks.delete(response));
    }
  }

  /** Cuts each answer that would be refused if it were asked for now. */
  async cutRefused() {
    const judge = ([response, check]) =>
      check().catch(error => {
        if (!(error instanceof HttpException)) {
          throw error;
        }
        response.destroy();
      });
    await Promise.all([...this.#checks].map(judge));
  }
}
