import { ConflictException } from '@nestjs/common';
import { etagOf } from '../http/sendFile';

async function* checkedAtEnd(body, length, check) {
  let bytesLeft = length;
  for await (const chunk of body) {
    bytesLeft -= chunk.length;
    if (bytesLeft === 0) {
      await check();
    }
    yield chunk;
  }
  if (bytesLeft > 0) {
    await check();
  }
}

/**
 * A location whose streams break off before their last bytes if the file was
 * written to meanwhile, so that a mix of two files never arrives whole.
 */
export const unchangedWhileRead = location => ({
  stat: path => location.stat(path),

  async openStream(path, range) {
    const etag = etagOf(await location.stat(path));
    const body = await location.openStream(path, range);
    return checkedAtEnd(body, range.end - range.start + 1, async () => {
      if (etagOf(await location.stat(path)) !== etag) {
        throw new ConflictException(
          'The file changed while it was being sent.',
        );
      }
    });
  },
});
