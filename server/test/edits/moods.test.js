import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';

describe('corrected genres', () => {
  const home = shareHousehold({ enriches: false });

  async function seriesWith(details) {
    const media = await mediaWith('Quay/Quay S01E01.mp4');
    await media.write('Quay/tvshow.nfo', `<tvshow>${details}</tvshow>`);
    await home.add('tv', media);
    return home.find('series', 'Quay');
  }

  const edit = ({ id }, fields) =>
    home.owner.patch(`/items/${id}`, fields).expect(204);
  const episodeMoods = async () =>
    (await home.find('episode', 'Episode 1')).moods;

  it('bring their moods to a whole folder', async () => {
    const { sourceId } = await seriesWith('');
    await home.owner
      .put(`/sources/${sourceId}/edits`, { folder: '', genres: ['Comedy'] })
      .expect(200);
    assert.deepEqual(await episodeMoods(), ['Funny']);
  });

  it('replace the moods of the old genres, until they are undone', async () => {
    const series = await seriesWith('<genre>Comedy</genre>');
    await edit(series, { genres: ['Horror'] });
    assert.deepEqual(await episodeMoods(), ['Scary']);

    await home.owner.delete(`/items/${series.id}/edits`).expect(204);
    assert.deepEqual(await episodeMoods(), ['Funny']);
  });

  it('leave alone a mood that an NFO file names', async () => {
    await edit(await seriesWith('<mood>Wistful</mood>'), {
      genres: ['Horror'],
    });
    assert.deepEqual(await episodeMoods(), ['Wistful']);
  });

  it('leave alone a mood that the owner set', async () => {
    const series = await seriesWith('');
    await edit(series, { moods: ['Salty'] });
    await edit(series, { genres: ['Horror'] });
    assert.deepEqual(await episodeMoods(), ['Salty']);
  });
});
