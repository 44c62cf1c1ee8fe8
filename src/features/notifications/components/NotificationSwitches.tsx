import type { ReactElement } from 'react';
import type { Notification } from '../../../core/api/generated/types';
import { Card } from '../../../ui/components/Layout';
import { ListCard } from '../../../ui/components/ListRow';
import { Notice, OfflineNote } from '../../../ui/components/Notice';
import { QueryView } from '../../../ui/components/QueryView';
import { ScrollBody } from '../../../ui/components/Screen';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { SwitchRow } from '../../../ui/components/SwitchRow';
import { Text } from '../../../ui/components/Text';
import { useIsOnline } from '../../../ui/hooks/useIsOnline';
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
  const isOnline = useIsOnline();
  const update = useUpdateNotificationSettings();
  return (
    <SwitchRow
      {...CATEGORY_DESCRIPTIONS[category]}
      isOn={update.isPending ? update.variables[category] === true : isEnabled}
      disabled={!isOnline}
      onChange={isOn => update.mutate({ [category]: isOn })}
    />
  );
}

function SettingsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="80%" height={60} />
      <Card>
        {CATEGORIES.map(category => (
          <SkeletonBlock key={category} height={52} />
        ))}
      </Card>
    </Skeleton>
  );
}

export function NotificationSwitches(): ReactElement {
  const settingsQuery = useNotificationSettings();
  return (
    <QueryView query={settingsQuery} skeleton={<SettingsSkeleton />}>
      {settings => (
        <ScrollBody>
          <Text role="heading" variant="title">
            What should we tell you about?
          </Text>
          <OfflineNote action="change these" />
          <ListCard>
            {CATEGORIES.map(category => (
              <CategorySwitch key={category} category={category} isEnabled={settings[category]} />
            ))}
          </ListCard>
          <Notice
            icon="email-outline"
            message="Alerts appear while the app is open. We always e-mail you about a secured trade’s deadlines, money and returns."
          />
        </ScrollBody>
      )}
    </QueryView>
  );
}
