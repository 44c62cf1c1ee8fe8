import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Divider } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { useSheet, type SheetProps } from '../../../ui/components/Sheet';
import { useSignOut, useSignOutEverywhere } from '../useSignOut';

export function SignOutSheet({ controller }: Pick<SheetProps, 'controller'>): ReactElement {
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      controller={controller}
      title="Sign out?"
      message="What’s saved on this phone is removed. Your account stays as it is."
      confirmLabel="Sign out of this phone"
      onConfirm={() => controller.closeSheet().then(signOut)}
    />
  );
}

export function SignOutRows(): ReactElement {
  const thisDeviceSheet = useSheet();
  const everywhereSheet = useSheet();
  const signOutEverywhere = useSignOutEverywhere();
  return (
    <>
      <ListRow icon="logout" title="Sign out" trailing={null} onPress={thisDeviceSheet.openSheet} />
      <Divider />
      <ListRow
        icon="cellphone-remove"
        title="Sign out everywhere"
        detail="If you’ve lost a phone"
        trailing={null}
        onPress={everywhereSheet.openSheet}
      />
      <SignOutSheet controller={thisDeviceSheet} />
      <ConfirmSheet
        controller={everywhereSheet}
        title="Sign out everywhere?"
        message="Every device, including this one, will have to sign in again."
        confirmLabel="Sign out of every device"
        isDestructive
        mutation={signOutEverywhere}
        onConfirm={signOutEverywhere.mutate}
      />
    </>
  );
}
