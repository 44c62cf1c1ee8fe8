import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';

/** A file's icon, name and one line of detail. Children are its action. */
export function FileSummary({
  name,
  detail,
  children,
}: PropsWithChildren<{ name: string; detail: string }>): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Row gap={12}>
      {!isNarrow && (
        <View style={styles.icon}>
          <Icon name="file-delimited-outline" colour="onTile" />
        </View>
      )}
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" colour="secondaryText">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(colours => ({
  icon: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.tile,
  },
}));
