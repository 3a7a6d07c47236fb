import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, joinFacts } from '../../../contract/wording/formatText';
import { ABOUT_TYPE } from '../../../contract/wording/subscriptionTypes';
import { useSession } from '../../hooks/useSession';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { FoldingPanel } from '../ui/FoldingPanel';
import { Txt } from '../ui/Txt';
import { openAddSheet } from './openAddSheet';
import { SubscriptionRow } from './SubscriptionRow';

const FIRST_ROWS = 8;
const MORE_ROWS = 40;

/** The subscriptions of one type, those with a problem first, and Add for the owner. */
export function TypePanel({ type, subscriptions }) {
  const { heading, name, promise, emptyTitle } = ABOUT_TYPE[type];
  const isOwner = useSession().profile?.isOwner;
  const [shownCount, setShownCount] = useState(FIRST_ROWS);
  const failing = subscriptions.filter(each => each.error);
  const rows = [...failing, ...subscriptions.filter(each => !each.error)];
  const summary = joinFacts(
    rows.length > 0 ? formatCount(rows.length, name) : 'None yet',
    failing.length > 0 && formatCount(failing.length, 'problem'),
  );

  return (
    <FoldingPanel title={heading} summary={summary} startsOpen>
      <View style={styles.rows}>
        {rows.slice(0, shownCount).map(subscription => (
          <SubscriptionRow key={subscription.id} subscription={subscription} />
        ))}
        {rows.length > shownCount && (
          <Button
            variant="plain"
            label={`Show more ${name}s`}
            onPress={() => setShownCount(shownCount + MORE_ROWS)}
          />
        )}
        {rows.length === 0 && (
          <Txt variant="supporting" color="textMuted">
            {isOwner ? promise : `${emptyTitle}. The owner can add them.`}
          </Txt>
        )}
        {isOwner && (
          <Button
            variant="outlined"
            icon={Plus}
            label={`Add a ${name}`}
            onPress={() => openAddSheet(type)}
          />
        )}
      </View>
    </FoldingPanel>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.md, paddingBottom: space.sm },
});
