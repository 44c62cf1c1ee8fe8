import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { GUTTER } from '../tokens';
import { Notice } from './Notice';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <View style={styles.banner}>
      <Notice
        tone="accent"
        icon="wifi-off"
        message="Offline. Showing what’s saved on this phone."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingBottom: 10 },
});
