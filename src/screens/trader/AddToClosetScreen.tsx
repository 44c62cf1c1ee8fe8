import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Shoe } from '../../core/api/generated/types';
import { ShoeSearchList } from '../../features/catalogue/components/ShoeSearchList';
import { QuickAddSheet } from '../../features/closet/components/QuickAddSheet';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { Footer, Screen } from '../../ui/components/Screen';
import { useSheet } from '../../ui/components/Sheet';
import { formatCount } from '../../ui/format/text';
import type { TraderScreenProps } from './routes';

export function AddToClosetScreen({ navigation }: TraderScreenProps<'AddToCloset'>): ReactElement {
  const quickAddSheet = useSheet<Shoe>();
  const [addedCount, setAddedCount] = useState(0);

  function renderQuickAddButton(shoe: Shoe): ReactElement {
    return (
      <IconButton
        icon="lightning-bolt"
        label={`Quick add ${shoe.name}`}
        variant="muted"
        onPress={() => {
          Keyboard.dismiss();
          quickAddSheet.openSheet(shoe);
        }}
      />
    );
  }

  return (
    <Screen
      title="Add to Closet"
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="file-import-outline"
          label="Import a spreadsheet"
          onPress={() => navigation.navigate('ImportPairs')}
        />
      }
    >
      <ShoeSearchList
        renderAction={renderQuickAddButton}
        onOpenShoe={shoe => navigation.navigate('AddPair', { shoeId: shoe.id })}
        onAddUnlistedShoe={query => navigation.navigate('AddUnlistedShoe', { query })}
      />
      {addedCount > 0 && (
        <Footer>
          <Button
            label={`Done · ${formatCount(addedCount, 'pair')} added`}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Closet', params: { segment: 'closet' } })
            }
          />
        </Footer>
      )}
      <QuickAddSheet
        controller={quickAddSheet}
        onAdded={() => setAddedCount(count => count + 1)}
        onOpenFullForm={preset => navigation.navigate('AddPair', preset)}
      />
    </Screen>
  );
}
