import { useEffect, useState } from 'react';

/** `value`, once it has held still for `pauseMs`. */
export function useSettled(value, pauseMs) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [pauseMs, value]);
  return settled;
}
