import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';

const HeldWhileCovered = memo(
  ({ listProps }) => <FlashList {...listProps} />,
  (_, { isCovered }) => isCovered,
);

/**
 * A FlashList that takes no new props while another screen covers it. Hidden
 * rows can measure as nothing, and it would then draw every one of them.
 */
export function PageList(listProps) {
  return <HeldWhileCovered listProps={listProps} isCovered={!useIsFocused()} />;
}
