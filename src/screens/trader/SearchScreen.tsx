import type { ReactElement } from 'react';
import { TabScreen } from '../../ui/components/Screen';

// TODO: not built yet.
export function SearchScreen(): ReactElement {
  return <TabScreen title="Search" />;
}
