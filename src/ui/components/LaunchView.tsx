import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Logo } from './Logo';

/** Continues the native launch screen while the session is restored. */
export function LaunchView(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading Crosslace" style={styles.container}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.logoBackground,
  },
}));
