import { OBSTACLES } from '../lib/obstacles';
import { useServices } from './useServices';
import { useStore } from './useStore';

/**
 * `{ title, advice(serverName) }` while the server is refusing this phone, as
 * after a restore.
 */
export function useObstacle() {
  return OBSTACLES[useStore(useServices().transport).obstacle];
}
