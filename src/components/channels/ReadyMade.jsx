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
import { fetchReadyMade } from '../../api/channelClock';
import { createChannel } from '../../api/channels';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toasts';
import { layout, space } from '../../theme/tokens';
import { phoneTimeZone } from '../../utils/phoneTimeZone';
import { ChannelLogo } from '../guide/ChannelLogo';
import { Button } from '../ui/Button';
import { Dots } from '../ui/Dots';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';
import { describeSaved } from './describeSaved';
import { describeWhen } from './editor/clock/describeClock';

const FOLDS_FROM_CHANNELS = 4;

/** When it plays if it has one block, the names of several, or else its order. */
function describeOffer({ order, rules, blocks = [] }) {
  const playing = blocks.filter(block => !block.isOffAir);
  if (playing.length === 1) {
    return describeWhen(playing[0]);
  }
  if (playing.length > 1) {
    return playing.map(block => block.name).join(', ');
  }
  if (rules.seenBy) {
    return 'What you have seen';
  }
  return order === 'shuffle' ? 'Shuffled' : 'In order';
}

function factsOf(offer) {
  const { kinds } = offer.rules;
  const noun = kinds.length === 1 ? aboutKind(kinds[0]).name : 'programme';
  return joinFacts(formatCount(offer.itemCount, noun), describeOffer(offer));
}

function Offer({ offer }) {
  const { client, views } = useServices();
  const [isAdding, setIsAdding] = useState(false);

  async function add() {
    setIsAdding(true);
    try {
      const channel = await createChannel(client, offer);
      showToast({ message: describeSaved(channel) });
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

function Offers({ channels, wasAskedFor }) {
  const timeZone = phoneTimeZone();
  const view = useServerView(`channels:offers:${timeZone}`, (client, signal) =>
    fetchReadyMade(client, { timeZone, signal }),
  );
  const offers = (view.data ?? []).filter(offer =>
    channels.every(channel => channel.name !== offer.name),
  );

  if (offers.length > 0) {
    return (
      <Panel title="Ready-made from your library" style={styles.panel}>
        {offers.map(offer => (
          <Offer key={offer.name} offer={offer} />
        ))}
      </Panel>
    );
  }
  return (
    wasAskedFor && (
      <ViewStates view={view} padded>
        {() => (
          <Txt color="textMuted" align="center" style={styles.panel}>
            You have every ready-made channel that suits your library.
          </Txt>
        )}
      </ViewStates>
    )
  );
}

/**
 * Suggests channels that are not yet among `channels`. A tap adds one. A household
 * that already has several sees only a button, until it asks.
 */
export function ReadyMade({ channels }) {
  const [startsOpen] = useState(channels.length < FOLDS_FROM_CHANNELS);
  const [wasAskedFor, setWasAskedFor] = useState(false);

  return startsOpen || wasAskedFor ? (
    <Offers channels={channels} wasAskedFor={wasAskedFor} />
  ) : (
    <Button
      variant="outlined"
      icon={Plus}
      label="Ready-made channels"
      onPress={() => setWasAskedFor(true)}
      style={styles.panel}
    />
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
