import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import type { Shoe } from '../../core/api/generated/types';
import { ShoeSearchList } from '../../features/catalogue/components/ShoeSearchList';
import { UnlistedShoeForm } from '../../features/catalogue/components/UnlistedShoeForm';
import { ImportFlow } from '../../features/imports/components/ImportFlow';
import type { ShoeRequest } from '../../features/imports/components/PreviewList';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

type ImportStackParams = Record<
  'ImportSheet' | 'ImportShoeSearch' | 'ImportUnlistedShoe',
  undefined
>;
type ImportNavigation = NativeStackScreenProps<ImportStackParams>['navigation'];

const Stack = createNativeStackNavigator<ImportStackParams>();

/** A nested stack keeps the preview mounted while the member looks for a row's shoe. */
export function ImportPairsScreen({
  navigation: traderNavigation,
}: TraderScreenProps<'ImportPairs'>): ReactElement {
  const [shoeRequest, setShoeRequest] = useState<ShoeRequest>();

  function chooseShoe(navigation: ImportNavigation, shoe: Shoe): void {
    shoeRequest?.onChoose(shoe);
    navigation.popTo('ImportSheet');
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ImportSheet">
        {({ navigation }) => (
          <ImportFlow
            onBack={traderNavigation.goBack}
            onOpenCloset={filter =>
              traderNavigation.popTo('Tabs', {
                screen: 'Closet',
                params: { segment: 'closet', ...filter },
              })
            }
            onSearchCatalogue={request => {
              setShoeRequest(request);
              navigation.navigate('ImportShoeSearch');
            }}
            onAddUnlistedShoe={request => {
              setShoeRequest(request);
              navigation.navigate('ImportUnlistedShoe');
            }}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="ImportShoeSearch">
        {({ navigation }) => (
          <Screen title="Find the shoe" onBack={navigation.goBack}>
            <ShoeSearchList
              initialSearchText={shoeRequest?.source.name}
              onOpenShoe={shoe => chooseShoe(navigation, shoe)}
              onAddUnlistedShoe={() => navigation.navigate('ImportUnlistedShoe')}
            />
          </Screen>
        )}
      </Stack.Screen>
      <Stack.Screen name="ImportUnlistedShoe">
        {({ navigation }) => (
          <Screen title="Add an unlisted shoe" onBack={navigation.goBack}>
            <UnlistedShoeForm
              notice="Your pair is imported with the rest. Others can see it and trade for it once our team has checked these details."
              initialValues={shoeRequest?.source}
              onCreated={shoe => chooseShoe(navigation, shoe)}
            />
          </Screen>
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
