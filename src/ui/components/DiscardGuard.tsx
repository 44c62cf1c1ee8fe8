import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { useSheet } from './Sheet';

/**
 * Asks before the screen closes with unsaved input. Pass `isDirty && !isSubmitting`, so that
 * navigation at the end of a submission is not intercepted.
 */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const sheet = useSheet<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => sheet.openSheet(data.action));

  async function discardChanges(): Promise<void> {
    await sheet.closeSheet();
    if (sheet.value) {
      navigation.dispatch(sheet.value);
    }
  }

  return (
    <ConfirmSheet
      controller={sheet}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
