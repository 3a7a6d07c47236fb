import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '../../src/hooks/useServices';

/** `renderHook` for a hook that calls `useServices`. */
export function renderHookWithServices(useHook, services, options) {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  return renderHook(useHook, { ...options, wrapper });
}
