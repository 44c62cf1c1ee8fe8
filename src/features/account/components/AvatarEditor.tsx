import type { ReactElement } from 'react';
import { Avatar } from '../../../ui/components/Avatar';
import { Button } from '../../../ui/components/Button';
import { Column, Row } from '../../../ui/components/Layout';
import { PhotoPermissionNotice } from '../../media/components/PhotoPermissionNotice';
import { useCurrentUser } from '../useAccount';
import { useChooseAvatar, useRemoveAvatar } from '../useAvatar';

export function AvatarEditor(): ReactElement {
  const user = useCurrentUser();
  const choice = useChooseAvatar();
  const removal = useRemoveAvatar();
  const hasAvatar = user.avatarUrl !== null;

  return (
    <Column gap={12}>
      <Row justify="center">
        <Avatar member={user} size={88} />
      </Row>
      <Row wraps justify="center" gap={8}>
        <Button
          label={hasAvatar ? 'Change photo' : 'Add a photo'}
          variant="muted"
          isCompact
          requiresNetwork
          isLoading={choice.isPending}
          onPress={choice.mutate}
        />
        {hasAvatar && (
          <Button
            label="Remove photo"
            variant="plain"
            isCompact
            requiresNetwork
            isLoading={removal.isPending}
            onPress={removal.mutate}
          />
        )}
      </Row>
      {choice.data === 'denied' && <PhotoPermissionNotice source="library" />}
    </Column>
  );
}
