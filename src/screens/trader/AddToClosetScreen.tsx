import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Shoe } from '../../core/api/generated/types';
import { ShoeSearchList } from '../../features/catalogue/components/ShoeSearchList';
import { QuickAddHint } from '../../features/closet/components/QuickAddHint';
import { QuickAddSheet } from '../../features/closet/components/QuickAddSheet';
import { Button } from '../../ui/components/Button';
import { IconButton } from '../../ui/components/IconButton';
import { Footer, Screen } from '../../ui/components/Screen';
import { useSheet } from '../../ui/components/Sheet';
import { formatCount } from '../../ui/format/text';
import type { TraderScreenProps } from './routes';

export function AddToClosetScreen({ navigation }: TraderScreenProps<'AddToCloset'>): ReactElement {
  const quickAddSheet = useSheet<Shoe>();
  const [addedShoeIds, setAddedShoeIds] = useState<string[]>([]);

  function renderQuickAddButton(shoe: Shoe): ReactElement {
    const isAdded = addedShoeIds.includes(shoe.id);
    return (
      <IconButton
        icon={isAdded ? 'check' : 'lightning-bolt'}
        label={`Quick add ${shoe.name}`}
        variant={isAdded ? 'accent' : 'muted'}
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
      {addedShoeIds.length === 0 ? (
        <QuickAddHint />
      ) : (
        <Footer>
          <Button
            label={`Done · ${formatCount(addedShoeIds.length, 'pair')} added`}
            onPress={() =>
              navigation.popTo('Tabs', { screen: 'Closet', params: { segment: 'closet' } })
            }
          />
        </Footer>
      )}
      <QuickAddSheet
        controller={quickAddSheet}
        onAdded={item => setAddedShoeIds(shoeIds => [...shoeIds, item.shoeId])}
        onOpenFullForm={preset => navigation.navigate('AddPair', preset)}
      />
    </Screen>
  );
}
