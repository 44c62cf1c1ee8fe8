import type { ReactElement } from 'react';
import type { Collector } from '../../../core/api/generated/types';
import { Button, type ButtonProps } from '../../../ui/components/Button';
import { formatUsername } from '../../../ui/format/text';
import { useFollowToggle } from '../useFollowToggle';

interface FollowButtonProps extends Pick<ButtonProps, 'isCompact' | 'style' | 'variant'> {
  collector: Collector;
}

export function FollowButton({ collector, variant, ...props }: FollowButtonProps): ReactElement {
  const toggleFollow = useFollowToggle(collector);
  const label = collector.isFollowing ? 'Following' : 'Follow';
  return (
    <Button
      label={label}
      aria-label={`${label} ${formatUsername(collector.username)}`}
      variant={collector.isFollowing ? 'muted' : variant}
      requiresNetwork
      onPress={toggleFollow}
      {...props}
    />
  );
}
