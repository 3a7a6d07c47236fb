import { familySync, GLIBC } from 'detect-libc';
import koffi from 'koffi';

const EVERY_MS = 15_000;

/**
 * On most Linux systems, the C library keeps the memory that Node has freed, which
 * is about 60 MB after a scan or a film. Node has no way to hand it back, so this
 * calls the library's own function for that, now and then.
 */
export function keepReturningFreedMemory() {
  if (familySync() === GLIBC) {
    const trim = koffi.load('libc.so.6').func('int malloc_trim(size_t keep)');
    setInterval(() => trim(0), EVERY_MS).unref();
  }
}
