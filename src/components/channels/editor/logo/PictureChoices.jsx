import { useState } from 'react';
import { SYMBOL_LOOK } from '../../../../../contract/logos';
import { fetchLibrary } from '../../../../api/library';
import { fetchSearch } from '../../../../api/search';
import { useServerView } from '../../../../hooks/useServerView';
import { useSettled } from '../../../../hooks/useSettled';
import { space } from '../../../../theme/tokens';
import { Field } from '../../../form/Field';
import { ChannelLogo } from '../../../guide/ChannelLogo';
import { SheetNote } from '../../../ui/SheetNote';
import { ViewStates } from '../../../ui/ViewStates';
import { LogoOption, LogoOptions } from './LogoOption';
import { logoOfItem } from './logoValue';

const TYPING_PAUSE_MS = 300;
const COLUMNS = 4;
const MAX_PICTURES = 12;
// These have pictures of their own, where an episode or a song may borrow one.
const KINDS = ['series', 'movie', 'album', 'artist', 'homevideo', 'photo'];

async function fetchNewest(client, signal) {
  const pages = await Promise.all(
    ['series', 'movie'].map(kind =>
      fetchLibrary(
        client,
        { kind, sort: 'added', limit: MAX_PICTURES },
        { signal },
      ),
    ),
  );
  return pages.flatMap(page => page.items);
}

async function fetchMatches(client, query, signal) {
  const search = { query, field: 'title', limit: MAX_PICTURES };
  const { groups } = await fetchSearch(client, search, { signal });
  return groups.flatMap(group => group.items);
}

const canBeLogo = ({ kind, artworkUrl, artworkType }) =>
  KINDS.includes(kind) && artworkUrl && artworkType !== 'blank';

/** Posters, covers and photos from the library, in a space that is `width` wide. */
export function PictureChoices({ logo, width, onChange }) {
  const [typed, setTyped] = useState('');
  const query = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const found = useServerView(
    `logoPictures:${query}`,
    async (client, signal) => {
      const items = await (query
        ? fetchMatches(client, query, signal)
        : fetchNewest(client, signal));
      return items.filter(canBeLogo).slice(0, MAX_PICTURES);
    },
    { keep: false },
  );
  const size = width / COLUMNS - space.md;

  const renderOption = item => (
    <LogoOption
      key={item.id}
      label={item.title}
      columns={COLUMNS}
      radius={size * SYMBOL_LOOK.cornerShare}
      isChosen={item.id === logo?.itemId}
      onPress={() => onChange(logoOfItem(item))}
    >
      <ChannelLogo
        channel={{ name: item.title, logoUrl: item.artworkUrl }}
        size={size}
      />
    </LogoOption>
  );

  return (
    <>
      <Field
        label="Find by title"
        hint="Upload your own on the server's console, under Artwork."
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
      />
      <ViewStates
        view={found}
        padded
        isEmpty={items => items.length === 0}
        empty={<SheetNote>No pictures found. Try another title.</SheetNote>}
      >
        {items => (
          <LogoOptions label="Picture">{items.map(renderOption)}</LogoOptions>
        )}
      </ViewStates>
    </>
  );
}
