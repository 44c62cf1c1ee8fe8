import { Fragment, type ReactElement } from 'react';
import type { Inspection, InspectionEvent } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Column, Divider } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import { Sheet, useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { formatUsername, joinDetails } from '../../../ui/format/text';
import { formatDateTime } from '../../../ui/format/time';

function EventEntry({
  inspection,
  event,
}: {
  inspection: Inspection;
  event: InspectionEvent;
}): ReactElement {
  const side = inspection.sides.find(({ userId }) => userId === event.userId);
  return (
    <Column accessible gap={1}>
      <Text variant="bodyStrong">
        {joinDetails(event.label, side && formatUsername(side.member.username))}
      </Text>
      {event.note !== null && <Text variant="caption">{event.note}</Text>}
      <Text variant="caption" colour="secondaryText">
        {formatDateTime(event.at)}
      </Text>
      {event.authenticatorName !== null && (
        <Text variant="caption" colour="secondaryText">
          By {event.authenticatorName}
        </Text>
      )}
    </Column>
  );
}

/** Opens the trade's events, newest first, each with the authenticator who caused it. */
export function HistoryRow({ inspection }: { inspection: Inspection }): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <ListRow
        icon="history"
        title="History"
        detail="Who did what, and when"
        onPress={sheet.openSheet}
      />
      <Sheet
        controller={sheet}
        title="History"
        footer={<Button label="Close" variant="secondary" onPress={sheet.closeSheet} />}
      >
        <Column gap={10}>
          {[...inspection.events].reverse().map((event, index) => (
            <Fragment key={event.id}>
              {index > 0 && <Divider />}
              <EventEntry inspection={inspection} event={event} />
            </Fragment>
          ))}
        </Column>
      </Sheet>
    </>
  );
}
