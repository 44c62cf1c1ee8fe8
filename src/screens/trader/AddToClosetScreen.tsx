import type { ReactElement } from 'react';
import { Screen } from '../../ui/components/Screen';

// TODO: not built yet.
export function AddToClosetScreen(): ReactElement {
  return <Screen title="AddToCloset" />;
}
