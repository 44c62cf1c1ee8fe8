import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import type { CodeScanner } from '../../src/core/device/services';
import { darkColours, typography } from '../../src/ui/tokens';

/** Replaces the camera feed with a field: submitting it counts as a scan of its text. */
function ScannerView({ onScan }: ComponentProps<CodeScanner['ScannerView']>): ReactElement {
  return (
    <TextInput
      aria-label="Simulated scan"
      placeholder="Paste a code to simulate a scan"
      placeholderTextColor={darkColours.secondaryText}
      onSubmitEditing={event => onScan(event.nativeEvent.text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.caption,
    flex: 1,
    textAlign: 'center',
    color: darkColours.text,
    backgroundColor: darkColours.surface,
  },
});

export const scannerStandIn: CodeScanner = { requestPermission: async () => true, ScannerView };
