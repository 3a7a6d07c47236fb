import { OBSTACLES } from '../lib/obstacles';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** `{ title, advice(serverName) }` while a server that answers does not serve this phone. */
export function useObstacle() {
  return OBSTACLES[useStore(useServices().transport).obstacle];
}
