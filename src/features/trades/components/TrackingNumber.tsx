import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../core/device/ServicesContext';
import { IconButton } from '../../../ui/components/IconButton';
import { Row, Section } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { useToast } from '../../../ui/components/Toast';

interface TrackingNumberProps {
  label: string;
  trackingNumber: string;
}

/** Displays the number in groups of four, and copies it without spaces. */
export function TrackingNumber({ label, trackingNumber }: TrackingNumberProps): ReactElement {
  const { copyText } = useServices();
  const showToast = useToast();

  function copyTrackingNumber(): void {
    copyText(trackingNumber);
    showToast('Tracking number copied');
  }

  return (
    <Row style={styles.row}>
      <Section title={label} flex={1} gap={2}>
        <Text variant="bodyStrong">{trackingNumber.replace(/.{4}(?=.)/g, '$& ')}</Text>
      </Section>
      <IconButton icon="content-copy" label="Copy tracking number" onPress={copyTrackingNumber} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the card's content edge.
  row: { marginRight: -10, marginVertical: -2 },
});
