import { openSheet } from '../../stores/sheets';
import { AddByAddress } from './AddByAddress';
import { AddPodcastSheet } from './AddPodcastSheet';

export const openAddSheet = type =>
  openSheet(type === 'podcast' ? AddPodcastSheet : AddByAddress, { type });
