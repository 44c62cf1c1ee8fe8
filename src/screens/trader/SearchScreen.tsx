import type { ReactElement } from 'react';
import { SearchPanel } from '../../features/search/components/SearchPanel';
import { TabScreen } from '../../ui/components/Screen';
import type { TraderTabProps } from './routes';

export function SearchScreen({ navigation, route }: TraderTabProps<'Search'>): ReactElement {
  return (
    <TabScreen title="Search">
      <SearchPanel
        scope={route.params?.scope ?? 'shoes'}
        onChangeScope={scope => navigation.setParams({ scope })}
        onOpenShoe={(shoeId, sizeUS) => navigation.navigate('ShoeDetail', { shoeId, sizeUS })}
        onOpenMember={userId => navigation.navigate('MemberProfile', { userId })}
        onAddUnlistedShoe={query => navigation.navigate('AddUnlistedShoe', { query })}
      />
    </TabScreen>
  );
}
