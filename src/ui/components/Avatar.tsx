import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  member: { username: string | null; avatarUrl: string | null };
  size?: number;
}

export function Avatar({ member, size = 44 }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="heading"
        colour="onTile"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.52 }}
      >
        {member.username?.charAt(0).toUpperCase() ?? '?'}
      </Text>
      {member.avatarUrl !== null && (
        <RemoteImage url={member.avatarUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colours.tile,
  },
}));
