import type { PropsWithChildren, ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import emptyShoeImage from '../assets/empty-shoe.png';
import { createThemedStyles } from '../theme';
import { GUTTER, radii } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

// In a shorter window the picture shrinks and then goes, so that the action stays in view.
const MIN_REGULAR_HEIGHT = 700;
const MIN_HEIGHT_FOR_PICTURE = 500;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the shoe illustration. */
  icon?: IconName;
  /** Has no picture and sits at the top, so that its action shows above an open keyboard. */
  isCompact?: boolean;
}

/** Children are the buttons for the next action. It adds its own gutter. */
export function EmptyState({
  title,
  message,
  icon,
  isCompact,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isShortWindow = height / fontScale < MIN_REGULAR_HEIGHT;
  const hasPicture = !isCompact && height / fontScale >= MIN_HEIGHT_FOR_PICTURE;
  return (
    <View style={[styles.container, isShortWindow && styles.short, isCompact && styles.compact]}>
      {hasPicture && (
        <View style={[styles.circle, (icon || isShortWindow) && styles.smallCircle]}>
          {icon ? (
            <Icon name={icon} size={42} colour="onTile" />
          ) : (
            <Image source={emptyShoeImage} resizeMode="contain" style={styles.shoe} />
          )}
        </View>
      )}
      <Column gap={6} style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text colour="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {children && <Column gap={10}>{children}</Column>}
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: GUTTER,
    paddingVertical: 28,
  },
  short: { gap: 14, paddingVertical: 14 },
  compact: { flexGrow: 0, paddingVertical: 16 },
  circle: {
    width: 200,
    height: 200,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.tile,
  },
  smallCircle: { width: 104, height: 104 },
  shoe: { width: '80%', height: '50%' },
  text: { paddingHorizontal: 14 },
}));
