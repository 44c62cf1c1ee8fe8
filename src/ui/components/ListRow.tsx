import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../format/text';
import { Icon, type IconName } from './Icon';
import { Card, Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  onPress(): void;
  detail?: string;
  icon?: IconName;
  /** Replaces the chevron. Pass null for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a menu or a settings list. */
export function ListRow({
  title,
  onPress,
  detail,
  icon,
  trailing = <Icon name="chevron-right" colour="secondaryText" />,
  isDestructive,
  ...props
}: ListRowProps): ReactElement {
  const colour = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      aria-label={joinDetails(title, detail)}
      onPress={() => onPress()}
      style={styles.row}
      {...props}
    >
      {icon && <Icon name={icon} colour={colour} />}
      <Column flex={1}>
        <Text variant="bodyStrong" colour={colour}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" colour="secondaryText">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

/** A card around rows and their dividers. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card gap={0} style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  row: { minHeight: 56, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 14 },
});
