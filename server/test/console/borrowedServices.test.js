import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BORROWED_SERVICES } from '../../src/console/console.module';

const LIFECYCLE_HOOKS = [
  'onModuleInit',
  'onApplicationBootstrap',
  'onModuleDestroy',
  'beforeApplicationShutdown',
  'onApplicationShutdown',
];

test('the console borrows no service that it would start or stop a second time', () => {
  const withHooks = BORROWED_SERVICES.filter(service =>
    LIFECYCLE_HOOKS.some(hook => service.prototype?.[hook]),
  );
  assert.deepEqual(withHooks, []);
});
