import {
  applyDecorators,
  createParamDecorator,
  SetMetadata,
} from '@nestjs/common';
import { ApiExtension, ApiParam, ApiSecurity } from '@nestjs/swagger';

export const ACCESS = 'porchlight:access';

const mark = (rule, ...documentation) =>
  applyDecorators(
    SetMetadata(ACCESS, rule),
    ApiExtension('x-access', rule.who),
    ...documentation,
  );

const WITH_PROFILE = { device: [], profile: [] };

// Every route carries one of these marks. The guard refuses a route with none.
export const ForAnyone = () => mark({ who: 'public' });
export const ForDevice = () => mark({ who: 'device' }, ApiSecurity('device'));
export const ForProfile = () =>
  mark({ who: 'profile' }, ApiSecurity(WITH_PROFILE));
export const ForOwner = () => mark({ who: 'owner' }, ApiSecurity(WITH_PROFILE));

/** For a path whose `:ticket` was issued by Tickets for the same purpose. */
export const ForTicket = purpose =>
  mark({ who: 'ticket', purpose }, ApiParam({ name: 'ticket', type: String }));

const requestOf = context => context.switchToHttp().getRequest();

/**
 * Who is asking: `{ deviceId, edition, hiddenSourceIds, profile }`. The profile,
 * `{ id, isOwner, ageLimit, allowUnrated, sourceIds }`, is null until one is open.
 */
export const Viewer = createParamDecorator(
  (_, context) => requestOf(context).viewer,
);

/** What the signed address stands for: `{ itemId, ...details }`. */
export const Ticket = createParamDecorator(
  (_, context) => requestOf(context).ticket,
);
