import { Injectable } from '@nestjs/common';
import { Registry } from '../core/registry';

/**
 * Each type of subscription sets its name here, from `onModuleInit`, to
 * `{ refreshEveryMs, addressOf?(typed), read(source, { signal, isPreview }) }`.
 *
 * `source` is `{ sourceUrl, guideUrl, state }`, with `id` once it is stored.
 * `read` stores nothing, and throws a SourceError that names the cause. It
 * resolves to null where nothing has changed, or else to a reading:
 *
 * - `title`, and for the preview `summary`, `description`, `pictureUrl` and
 *   `samples`, the titles of a few things in it
 * - `identities`: other names by which the same source may be added
 * - `entries`: what `removed/twins.js` knows it by when its address has changed
 * - `save(subscription, signal)`, which stores its items and may resolve to
 *   `{ state, rest }`. The next `read` gets that state. `rest` is a promise for
 *   long work that carries on, and gives a warning for the owner or null.
 */
@Injectable()
export class SubscriptionTypesService extends Registry {}
