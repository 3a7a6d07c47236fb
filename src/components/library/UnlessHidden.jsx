import Sparkles from 'lucide-react-native/icons/sparkles';
import { aboutKind } from '../../../contract/kinds';
import { isLimited } from '../../../contract/profileLimits';
import { fetchWhyHidden } from '../../api/library';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { useServerView } from '../../hooks/useServerView';
import { useSession } from '../../hooks/useSession';
import { EmptyState } from '../ui/EmptyState';
import { ViewStates } from '../ui/ViewStates';

// The owner may be choosing on another phone, while the child waits for it here.
const LOOK_AGAIN_MS = 5000;

const CAUSES = {
  age: 'chosen for you or rated for your age',
  choice: 'chosen for you',
};

function NothingForYou({ kind, reason }) {
  useRefreshEvery(LOOK_AGAIN_MS);
  // A device that is tied to the child's profile knows no owner's name.
  const owner = useSession().profiles?.find(profile => profile.isOwner);
  const plural = kind ? aboutKind(kind).plural : 'things to play';
  return (
    <EmptyState
      icon={Sparkles}
      title={kind ? `No ${plural} for you yet` : 'Nothing for you yet'}
      hint={`There are ${plural} here, but none has been ${
        CAUSES[reason]
      }. Ask ${owner?.name ?? 'a grown-up'} to choose some.`}
    />
  );
}

function AskWhyEmpty({ kind, children }) {
  const view = useServerView(`library:hidden:${kind ?? ''}`, (client, signal) =>
    fetchWhyHidden(client, kind, { signal }),
  );
  return (
    <ViewStates view={view}>
      {({ reason }) =>
        reason ? <NothingForYou kind={kind} reason={reason} /> : children
      }
    </ViewStates>
  );
}

/**
 * Goes round what an empty list of one `kind`, or of every kind, usually says. If
 * the profile's limits have emptied the list, it says that instead.
 */
export function UnlessHidden({ kind, children }) {
  const { profile } = useSession();
  return profile && isLimited(profile) ? (
    <AskWhyEmpty kind={kind}>{children}</AskWhyEmpty>
  ) : (
    children
  );
}
