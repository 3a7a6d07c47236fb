import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

export function SubscriptionSheet({ subscription, onRefresh, onRemove }) {
  return (
    <Sheet title={subscription.title} subtitle={subscription.sourceUrl}>
      <MenuRow icon={RefreshCw} label="Refresh now" onPress={onRefresh} />
      <MenuRow icon={Trash} label="Remove" destructive onPress={onRemove} />
    </Sheet>
  );
}
