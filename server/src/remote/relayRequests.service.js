import http from 'node:http';
import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { answerAboutCodes, MAX_OPEN_CODES } from '../../../relay/blindMatch';
import { claimText, TOPICS } from '../../../relay/protocol';
import { CodeGuessesService } from '../access/codeGuesses.service';
import { Keys } from '../core/keys';
import { TooManyTriesException } from '../http/tooManyTries';
import { passToApi } from './passToApi';

/** Answers what comes down a tunnel: phones' calls, and the relay's questions. */
@Injectable()
@Dependencies(Keys, CodeGuessesService, HttpAdapterHost)
export class RelayRequestsService {
  #agent = new http.Agent({ keepAlive: true, timeout: 60_000 });

  constructor(keys, guesses, adapterHost) {
    this.keys = keys;
    this.guesses = guesses;
    this.adapterHost = adapterHost;
  }

  onModuleDestroy() {
    this.#agent.destroy();
  }

  async answer(stream, headers, relayUrl) {
    try {
      if (headers[':authority'] === TOPICS.api) {
        const api = this.adapterHost.httpAdapter.getHttpServer().address();
        passToApi(stream, headers, { ...api, agent: this.#agent });
      } else {
        const reply = await this.#replyTo(headers, relayUrl);
        stream.respond(reply, { endStream: true });
      }
    } catch (error) {
      stream.destroy(error);
    }
  }

  #replyTo(question, relayUrl) {
    switch (question[':authority']) {
      case TOPICS.claim:
        return this.#claim(new URL(relayUrl).origin, question.nonce);
      case TOPICS.codes:
        return this.#aboutCodes(question);
      default:
        return { ':status': 204 };
    }
  }

  #claim(origin, nonce) {
    const signature = this.keys.sign(claimText(origin, nonce));
    return { key: this.keys.publicKey, origin, signature };
  }

  async #aboutCodes(question) {
    try {
      const digests = await this.guesses.digestsForRelay(MAX_OPEN_CODES);
      return digests.length > 0
        ? answerAboutCodes(question, digests)
        : { ':status': 204 };
    } catch (error) {
      if (error instanceof TooManyTriesException) {
        return { ':status': error.getStatus() };
      }
      throw error;
    }
  }
}
