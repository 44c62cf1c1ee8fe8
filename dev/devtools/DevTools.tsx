import { useState, type ReactElement } from 'react';
import type { Session } from '../../src/core/api/generated/types';
import { IconButton } from '../../src/ui/components/IconButton';
import { Screen, ScrollBody, Toolbar } from '../../src/ui/components/Screen';
import { SegmentedControl } from '../../src/ui/components/SegmentedControl';
import { AccountsPanel } from './AccountsPanel';
import type { DeviceSwitches } from './deviceSwitches';
import { MailboxPanel } from './MailboxPanel';
import { ParcelsPanel } from './ParcelsPanel';
import { SimulationPanel } from './SimulationPanel';
import { SupportPanel } from './SupportPanel';

interface DevToolsProps {
  switches: DeviceSwitches;
  onSignIn(session: Session): void;
  onClose(): void;
}

export function DevTools({ switches, onSignIn, onClose }: DevToolsProps): ReactElement {
  const [panelName, setPanelName] = useState('Logins');
  const panels: Record<string, ReactElement> = {
    Logins: <AccountsPanel onSignIn={onSignIn} />,
    Mail: <MailboxPanel />,
    Parcels: <ParcelsPanel />,
    Support: <SupportPanel />,
    Simulate: <SimulationPanel switches={switches} onEmitEvent={onClose} />,
  };

  return (
    <Screen
      title="Dev tools"
      actions={<IconButton icon="close" label="Close dev tools" onPress={onClose} />}
    >
      <Toolbar>
        <SegmentedControl
          label="Dev tools"
          segments={Object.keys(panels).map(name => ({ value: name, label: name }))}
          value={panelName}
          onChange={setPanelName}
        />
      </Toolbar>
      <ScrollBody key={panelName} gap={12}>
        {panels[panelName]}
      </ScrollBody>
    </Screen>
  );
}
