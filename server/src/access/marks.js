import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
  UseGuards,
} from '@nestjs/common';
import { ApiExtension, ApiParam, ApiSecurity } from '@nestjs/swagger';
import { CutsRefusedAnswers } from './cutRefusedAnswers.interceptor';

export const ACCESS = 'porchlight:access';

const mark = (rule, ...more) =>
  applyDecorators(
    SetMetadata(ACCESS, rule),
    ApiExtension('x-access', rule.who),
    ...more,
  );

const WITH_PROFILE = { device: [], profile: [] };

// Every route carries one of these marks. The guard refuses a route with none.
export const ForAnyone = () => mark({ who: 'public', mayBeWaiting: true });
/** With `mayBeWaiting`, also for a device that has yet to be confirmed after a restore. */
export const ForDevice = ({ mayBeWaiting } = {}) =>
  mark({ who: 'device', mayBeWaiting }, ApiSecurity('device'));
export const ForProfile = () =>
  mark({ who: 'profile' }, ApiSecurity(WITH_PROFILE));
/** Limits, ratings, sources, devices and the edition are all the owner's to change. */
export const ForOwner = () =>
  mark({ who: 'owner' }, ApiSecurity(WITH_PROFILE), CutsRefusedAnswers());
/** For an owner's POST that changes nothing, and so gives phones nothing to check. */
export const ForOwnersQuestion = () =>
  mark({ who: 'owner' }, ApiSecurity(WITH_PROFILE));

/**
 * For a path whose `:ticket` was issued by TicketsService for the same purpose. Unless
 * it `hasItem`, the handler has to check that the viewer may see what it stands for.
 */
export const ForTicket = (purpose, { hasItem = true } = {}) =>
  mark(
    { who: 'ticket', purpose, hasItem },
    ApiParam({ name: 'ticket', type: String }),
  );

const requestOf = context => context.switchToHttp().getRequest();

/** A guard to go beside a mark. `check(request)` throws to refuse. */
export const guardWith = check =>
  UseGuards({
    canActivate(context) {
      check(requestOf(context));
      return true;
    },
  });

/**
 * Who is asking: `{ deviceId, tiedProfileIds, edition, hiddenSourceIds, isAway, profile }`. The profile,
 * `{ id, isOwner, ageLimit, allowUnrated, sourceIds, hasPicks }`, is null until one is open.
 */
export const Viewer = createParamDecorator(
  (_, context) => requestOf(context).viewer,
);

/** What the signed address stands for: `{ itemId, ...details }`. */
export const Ticket = createParamDecorator(
  (_, context) => requestOf(context).ticket,
);
