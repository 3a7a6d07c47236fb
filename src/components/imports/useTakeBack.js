import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  isTakingBack,
  nameImport,
  takeBackQuestion,
} from '../../../contract/wording/describeImport';
import { describeError } from '../../api/ApiError';
import { takeBackImport } from '../../api/imports';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toasts';
import { confirm } from '../ui/confirm';
import { IMPORTS_KEY } from './useImports';

/** Gives `{ takeBack, isWaiting }`. A preview has brought nothing, so it goes unasked. */
export function useTakeBack(found) {
  const { client, views } = useServices();
  const navigation = useNavigation();
  const [isWaiting, setIsWaiting] = useState(false);

  function leave() {
    if (found.startedAt) {
      showToast({ message: `${nameImport(found)} import taken back` });
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  // In a large library the work outlasts the call. That is no failure, and the
  // import's own state shows the rest of it.
  function report(error) {
    const left = views.read(IMPORTS_KEY)?.find(({ id }) => id === found.id);
    if (left && !isTakingBack(left)) {
      showToast({ message: describeError(error) });
    }
  }

  async function takeBack() {
    if (!found.startedAt || (await confirm(takeBackQuestion(found)))) {
      setIsWaiting(true);
      await takeBackImport(client, found.id)
        .finally(() => views.invalidate(IMPORTS_KEY))
        .then(leave, report);
      setIsWaiting(false);
    }
  }

  return { takeBack, isWaiting };
}
