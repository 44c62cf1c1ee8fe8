import { useSyncExternalStore, type ReactElement } from 'react';
import { Chip } from '../../src/ui/components/Chip';
import { Row, Section } from '../../src/ui/components/Layout';
import { DevActionButton } from './DevActionButton';
import type { DeviceSwitches, SwitchName } from './deviceSwitches';
import { SocketEventButtons } from './SocketEventButtons';

const CLOCK_STEPS = { '1 hour': 1, '25 hours': 25, '73 hours': 73, '6 days': 144, '15 days': 360 };

const FAULTS = {
  'Charge times out': { operation: 'capturePayment', fault: 'timeout_after' },
  'Refund is delayed': { operation: 'refundPayment', fault: 'fail_before', callCount: 3 },
  'Refund keeps failing': { operation: 'refundPayment', fault: 'failed', callCount: 3 },
  'Label is delayed': { operation: 'buyLabel', fault: 'fail_before', callCount: 2 },
};

function SwitchChip({
  switches,
  name,
  label,
}: {
  switches: DeviceSwitches;
  name: SwitchName;
  label: string;
}): ReactElement {
  const isOn = useSyncExternalStore(switches.addListener, () => switches.isOn(name));
  return (
    <Chip
      role="checkbox"
      label={label}
      isSelected={isOn}
      onPress={() => switches.toggleSwitch(name)}
    />
  );
}

export function SimulationPanel({
  switches,
  onEmitEvent,
}: {
  switches: DeviceSwitches;
  onEmitEvent(): void;
}): ReactElement {
  return (
    <>
      <Section title="This device">
        <Row wraps gap={8}>
          <SwitchChip switches={switches} name="offline" label="Offline" />
          <SwitchChip switches={switches} name="deny-permissions" label="Deny camera and photos" />
        </Row>
      </Section>
      <Section title="Advance the server’s clock">
        <Row wraps gap={8}>
          {Object.entries(CLOCK_STEPS).map(([label, advanceHours]) => (
            <DevActionButton key={label} label={label} path="/clock" body={{ advanceHours }} />
          ))}
        </Row>
      </Section>
      <Section title="Next provider call">
        <Row wraps gap={8}>
          {Object.entries(FAULTS).map(([label, fault]) => (
            <DevActionButton key={label} label={label} path="/provider-faults" body={fault} />
          ))}
        </Row>
      </Section>
      <Section title="Replay a socket event">
        <SocketEventButtons onEmit={onEmitEvent} />
      </Section>
    </>
  );
}
