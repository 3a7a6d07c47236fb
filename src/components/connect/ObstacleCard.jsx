import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet } from 'react-native';
import { useObstacle } from '../../hooks/useObstacle';
import { useSession } from '../../hooks/useSession';
import { space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

/**
 * Says why the server is refusing this phone, as after a restore. Otherwise it
 * draws nothing.
 */
export function ObstacleCard({ style }) {
  const { server } = useSession();
  const obstacle = useObstacle();
  if (!obstacle || !server) {
    return null;
  }
  return (
    <Card style={[styles.card, style]}>
      <Icon icon={Hourglass} color="brand" />
      <Txt variant="supporting" style={styles.advice}>
        {obstacle.advice(server.name)}
      </Txt>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md, padding: space.lg },
  advice: { flex: 1 },
});
