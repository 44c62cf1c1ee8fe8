import type { ReactElement } from 'react';
import { SearchPanel } from '../../features/search/components/SearchPanel';
import { TabScreen } from '../../ui/components/Screen';
import type { TraderTabProps } from './routes';

export function SearchScreen({ navigation }: TraderTabProps<'Search'>): ReactElement {
  return (
    <TabScreen title="Search">
      <SearchPanel
        onOpenShoe={shoeId => navigation.navigate('ShoeDetail', { shoeId })}
        onOpenMember={userId => navigation.navigate('MemberProfile', { userId })}
        onAddUnlistedShoe={query => navigation.navigate('AddUnlistedShoe', { query })}
      />
    </TabScreen>
  );
}
