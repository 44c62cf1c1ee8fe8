import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/components/Button';
import { Row } from '../../../ui/components/Layout';

interface VerdictButtonsProps {
  shoeName: string;
  /** The pass request is in flight. */
  isPassing?: boolean;
  /** The fail form is open. */
  isFailing?: boolean;
  disabled?: boolean;
  onPass(): void;
  onFail(): void;
}

export function VerdictButtons({
  shoeName,
  isPassing,
  isFailing,
  disabled,
  onPass,
  onFail,
}: VerdictButtonsProps): ReactElement {
  return (
    <Row gap={8}>
      <Button
        label="Pass"
        aria-label={`Pass ${shoeName}`}
        icon="check"
        variant="secondary"
        isLoading={isPassing}
        disabled={disabled}
        requiresNetwork
        style={styles.button}
        onPress={onPass}
      />
      <Button
        label="Fail"
        aria-label={`Fail ${shoeName}`}
        icon="close"
        variant={isFailing ? 'danger' : 'secondary'}
        disabled={disabled}
        style={styles.button}
        onPress={onFail}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
