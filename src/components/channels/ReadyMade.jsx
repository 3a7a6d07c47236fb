import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import {
  formatCount,
  joinFacts,
  joinSpoken,
} from '../../../contract/wording/formatText';
import { describeError } from '../../api/ApiError';
import { createChannel, fetchSuggestions } from '../../api/channels';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toasts';
import { layout, space } from '../../theme/tokens';
import { ChannelLogo } from '../guide/ChannelLogo';
import { Dots } from '../ui/Dots';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

function factsOf({ rules: { kinds }, order, itemCount }) {
  const noun = kinds.length === 1 ? aboutKind(kinds[0]).name : 'programme';
  return joinFacts(
    formatCount(itemCount, noun),
    order === 'shuffle' ? 'Shuffled' : 'In order',
  );
}

function Offer({ offer }) {
  const { client, views } = useServices();
  const [isAdding, setIsAdding] = useState(false);

  async function add() {
    setIsAdding(true);
    try {
      await createChannel(client, offer);
      await views.invalidate('channels:');
    } catch (error) {
      showToast({ message: describeError(error) });
    }
    setIsAdding(false);
  }

  return (
    <Press
      feedback="row"
      label={joinSpoken(`Add ${offer.name}`, factsOf(offer))}
      disabled={isAdding}
      onPress={add}
      style={styles.row}
    >
      <ChannelLogo channel={offer} />
      <View style={styles.words}>
        <Txt variant="itemName">{offer.name}</Txt>
        <Txt variant="supporting" color="textMuted">
          {factsOf(offer)}
        </Txt>
      </View>
      {isAdding ? <Dots /> : <Icon icon={Plus} color="brand" />}
    </Press>
  );
}

/** Suggests channels that are not yet among `channels`. A tap adds one. */
export function ReadyMade({ channels }) {
  const { data = [] } = useServerView('channels:now:offers', (client, signal) =>
    fetchSuggestions(client, { signal }),
  );
  const offers = data.filter(offer =>
    channels.every(channel => channel.name !== offer.name),
  );

  return (
    offers.length > 0 && (
      <Panel title="Ready-made from your library" style={styles.panel}>
        {offers.map(offer => (
          <Offer key={offer.name} offer={offer} />
        ))}
      </Panel>
    )
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: space.md, marginHorizontal: layout.pageEdge },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
