import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import type { Notification } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Notice, OfflineNote } from '../../../ui/components/Notice';
import { QueryView } from '../../../ui/components/QueryView';
import { ScrollBody } from '../../../ui/components/Screen';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { useIsOnline } from '../../../ui/hooks/useIsOnline';
import { useColours } from '../../../ui/theme';
import { CATEGORY_DESCRIPTIONS } from '../notifications.messages';
import { useNotificationSettings, useUpdateNotificationSettings } from '../useNotificationSettings';

type Category = Notification['category'];

const CATEGORIES = Object.keys(CATEGORY_DESCRIPTIONS) as Category[];

function CategorySwitch({
  category,
  isEnabled,
}: {
  category: Category;
  isEnabled: boolean;
}): ReactElement {
  const colours = useColours();
  const isOnline = useIsOnline();
  const update = useUpdateNotificationSettings();
  const { icon, title, detail } = CATEGORY_DESCRIPTIONS[category];

  return (
    <Row gap={14} style={styles.row}>
      <Icon name={icon} />
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" colour="secondaryText">
          {detail}
        </Text>
      </Column>
      <Switch
        aria-label={title}
        value={update.isPending ? update.variables[category] : isEnabled}
        disabled={!isOnline}
        trackColor={{ false: colours.secondaryText, true: colours.accent }}
        thumbColor={colours.tileBadge}
        onValueChange={value => update.mutate({ [category]: value })}
      />
    </Row>
  );
}

export function NotificationSwitches(): ReactElement {
  const settingsQuery = useNotificationSettings();
  return (
    <QueryView query={settingsQuery} skeleton={<ListSkeleton imageSize={44} isImageRound />}>
      {settings => (
        <ScrollBody>
          <Text role="heading" variant="title">
            What should we tell you about?
          </Text>
          <Card>
            {CATEGORIES.map(category => (
              <CategorySwitch key={category} category={category} isEnabled={settings[category]} />
            ))}
          </Card>
          <OfflineNote action="change these" />
          <Notice
            icon="email-outline"
            message="Alerts appear while the app is open. We always e-mail you about a secured trade’s deadlines, money and returns."
          />
        </ScrollBody>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
});
