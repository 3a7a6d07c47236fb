import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { StyleSheet } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../theme/ThemeProvider';
import { iconSize, layout, radius, space } from '../../theme/tokens';
import { Arrive } from '../ui/Arrive';
import { Icon } from '../ui/Icon';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';

const QUESTION = 'What would you like to play?';
const ANSWER = 'Choose from your Library';

/**
 * Takes the feature card's place for a profile with an age limit, which is
 * recommended nothing while all that it sees is unrated.
 */
export function LibraryCard() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { profile } = useSession();
  if (!Number.isInteger(profile?.ageLimit)) {
    return null;
  }

  return (
    <Arrive>
      <Press
        feedback="card"
        label={`${QUESTION} ${ANSWER}`}
        onPress={() => navigation.navigate('Library')}
        style={[styles.card, { backgroundColor: colors.brandWash }]}
      >
        <Icon icon={LibraryBig} size={iconSize.transport} color="brand" />
        <Txt variant="headingLarge" style={styles.question}>
          {QUESTION}
        </Txt>
        <Txt variant="itemName" color="brand">
          {ANSWER}
        </Txt>
      </Press>
    </Arrive>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    marginHorizontal: layout.pageEdge,
    padding: space.xl,
    borderRadius: radius.feature,
  },
  question: { marginTop: space.sm },
});
