import type { ReactElement } from 'react';
import type { MemberWishlistItem } from '../../../core/api/generated/types';
import type { PillProps } from '../../../ui/components/Pill';
import { WishlistRow } from './WishlistRow';

const MATCH_PILL: PillProps = {
  label: 'You have this pair',
  tone: 'accent',
  icon: 'swap-horizontal',
};

interface MemberWishlistRowProps {
  item: MemberWishlistItem;
  onPress(): void;
}

export function MemberWishlistRow({ item, onPress }: MemberWishlistRowProps): ReactElement {
  return (
    <WishlistRow item={item} pill={item.myItemId ? MATCH_PILL : undefined} onPress={onPress} />
  );
}
