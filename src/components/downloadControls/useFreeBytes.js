import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

const MEASURE_EVERY_MS = 2000;

/** The phone's free space, or null until it is known. */
export function useFreeBytes() {
  const { files } = useServices().platform;
  const [freeBytes, setFreeBytes] = useState(null);

  useEffect(() => {
    const measure = () =>
      files.freeBytes().then(setFreeBytes, () => setFreeBytes(null));
    const timer = setInterval(measure, MEASURE_EVERY_MS);
    measure();
    return () => clearInterval(timer);
  }, [files]);

  return freeBytes;
}
