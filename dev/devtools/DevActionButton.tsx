import type { ReactElement } from 'react';
import { Button } from '../../src/ui/components/Button';
import { useDevAction } from './useDevRoute';

export function DevActionButton({
  label,
  path,
  body,
  onSuccess,
}: {
  label: string;
  path: string;
  body: object;
  onSuccess?(): void;
}): ReactElement {
  const action = useDevAction(path);
  return (
    <Button
      label={label}
      variant="muted"
      isCompact
      isLoading={action.isPending}
      onPress={() => action.mutate(body, { onSuccess })}
    />
  );
}
