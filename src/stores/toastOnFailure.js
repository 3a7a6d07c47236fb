import { describeError } from '../api/ApiError';
import { showToast } from './toasts';

/** Resolves to whether a change was saved, and shows why if it was not. */
export async function toastOnFailure(saving) {
  try {
    await saving;
    return true;
  } catch (error) {
    showToast({ message: describeError(error) });
    return false;
  }
}
