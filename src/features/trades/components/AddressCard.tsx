import type { ReactElement } from 'react';
import type { Address } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Row, Section } from '../../../ui/components/Layout';
import { AddressLines } from './AddressLines';

interface AddressCardProps {
  address: Address;
  onChange?(): void;
}

export function AddressCard({ address, onChange }: AddressCardProps): ReactElement {
  return (
    <Card>
      <Row gap={10}>
        <Section title="Your shipping address" flex={1} gap={2}>
          <AddressLines address={address} />
        </Section>
        {onChange && (
          <Button
            label="Change"
            aria-label="Change address"
            variant="muted"
            isCompact
            onPress={onChange}
          />
        )}
      </Row>
    </Card>
  );
}
