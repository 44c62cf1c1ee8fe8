import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import type { ParcelLookup } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { IconButton } from '../../../ui/components/IconButton';
import { TextField } from '../../../ui/components/TextField';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { useColours } from '../../../ui/theme';
import { useParcelLookup } from '../useParcelLookup';

export interface LookupProps {
  onOpenParcel(parcel: ParcelLookup): void;
}

export function CodeField({ onOpenParcel }: LookupProps): ReactElement {
  const colours = useColours();
  const isNarrowLayout = useIsNarrowLayout();
  const lookup = useParcelLookup();
  const [code, setCode] = useState('');
  const hasCode = code.trim() !== '';

  function submitCode(): void {
    if (hasCode) {
      lookup.mutate(code, {
        onSuccess(parcel) {
          Keyboard.dismiss();
          setCode('');
          onOpenParcel(parcel);
        },
      });
    }
  }

  const submitButton = hasCode && (
    <View style={styles.submitButton}>
      <IconButton icon="arrow-right" label="Find parcel" onPress={submitCode} />
    </View>
  );

  return (
    <TextField
      label="Trade code or tracking number"
      placeholder={isNarrowLayout ? 'Code or tracking' : 'Code or tracking number'}
      isLabelHidden
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      value={code}
      error={lookup.error?.message}
      leading={<Icon name="magnify" />}
      trailing={
        lookup.isPending ? (
          <ActivityIndicator aria-label="Finding parcel" color={colours.accent} />
        ) : (
          submitButton
        )
      }
      onChangeText={text => {
        lookup.reset();
        setCode(text);
      }}
      onSubmitEditing={submitCode}
    />
  );
}

const styles = StyleSheet.create({
  submitButton: { marginRight: -10 },
});
