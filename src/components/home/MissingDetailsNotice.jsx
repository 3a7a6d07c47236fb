import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { describeMissingDetails } from '../../../contract/wording/describeImport';
import { joinSpoken } from '../../../contract/wording/formatText';
import { layout, space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { RowLayout } from '../ui/RowLayout';
import { Txt } from '../ui/Txt';
import { useMissingDetails } from './useMissingDetails';

const OFFER = 'Add posters, genres and cast';

/** Tells the owner how many titles have no details, once Home `hasRows` to stand above. */
export function MissingDetailsNotice({ hasRows }) {
  const navigation = useNavigation();
  const { counts, putAway } = useMissingDetails(hasRows);
  if (!counts) {
    return null;
  }
  const notice = describeMissingDetails(counts);
  return (
    <Card style={styles.card}>
      <Press
        feedback="row"
        label={joinSpoken(notice, OFFER)}
        onPress={() => navigation.navigate('MovingIn')}
        style={styles.press}
      >
        <RowLayout
          label={notice}
          below={
            <Txt variant="supporting" color="brand">
              {OFFER}
            </Txt>
          }
          style={styles.words}
        />
      </Press>
      <IconButton
        icon={X}
        color="textMuted"
        label="Hide this notice"
        onPress={putAway}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: layout.pageEdge,
    marginBottom: space.lg,
    paddingRight: space.xxs,
  },
  press: { flex: 1 },
  words: { paddingRight: 0 },
});
