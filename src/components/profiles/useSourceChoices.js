import { ABOUT_TYPE } from '../../../contract/wording/subscriptionTypes';
import { useServices } from '../../hooks/useServices';
import { useOwnerView } from './useOwnerView';

const choicesOf = ({ folders, subscriptions }) => [
  ...folders.map(({ id, name, path }) => ({ id, name, detail: path })),
  ...subscriptions.map(({ id, title, type }) => ({
    id,
    name: title,
    detail: ABOUT_TYPE[type].heading,
  })),
];

/** Every folder and subscription as `{ id, name, detail }`, in a view's shape. */
export function useSourceChoices() {
  const { profiles } = useServices();
  return useOwnerView('sources', () => profiles.listSources().then(choicesOf));
}
