import { previewChannel } from '../../../../api/channels';
import { useServerView } from '../../../../hooks/useServerView';
import { useSettled } from '../../../../hooks/useSettled';

const EDITING_PAUSE_MS = 400;

/**
 * A server view of what saving `values` over the `saved` channel would give, a moment
 * after they last changed. `current` is its answer if that is for these very values.
 */
export function usePreview(saved, { name, ...values }, seed) {
  // A channel that is only renamed keeps its schedule, whatever the new name is.
  const isRenamed = Boolean(saved.id) && name.trim() !== saved.name;
  const latest = JSON.stringify({ values, isRenamed });
  const asked = useSettled(latest, EDITING_PAUSE_MS);
  const view = useServerView(
    `channelPreview:${asked}`,
    (client, signal) =>
      previewChannel(
        client,
        { ...JSON.parse(asked).values, channelId: saved.id, name, seed },
        { signal },
      ),
    { keep: false },
  );
  return { ...view, current: asked === latest ? view.data : undefined };
}
