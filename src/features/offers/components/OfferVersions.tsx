import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OfferChange, OfferDetail, OfferVersion } from '../../../core/api/generated/types';
import { Icon, type IconName } from '../../../ui/components/Icon';
import { Card, Column, Row, Section } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { formatDateTime } from '../../../ui/format/time';
import { createThemedStyles } from '../../../ui/theme';
import { describeOfferKind, OFFER_STATUS_PILLS } from '../offers.messages';

const CHANGE_ICONS: Record<OfferChange['type'], IconName> = {
  pair_added: 'plus-circle-outline',
  pair_removed: 'minus-circle-outline',
  cash_changed: 'cash',
};

interface VersionCardProps {
  version: OfferVersion;
  isCounter: boolean;
  isDisplayed: boolean;
  onPress(): void;
}

function VersionCard({ version, isCounter, isDisplayed, onPress }: VersionCardProps): ReactElement {
  const styles = useStyles();
  const pill = OFFER_STATUS_PILLS[version.status];
  const title = describeOfferKind(version.viewerSide, isCounter);
  const sentTime = formatDateTime(version.createdAt);
  const label = joinDetails(
    title,
    pill.label,
    sentTime,
    version.summary,
    ...version.changes.map(change => change.description),
  );
  const card = (
    <Card gap={8} style={isDisplayed && styles.displayedCard}>
      <Column>
        <Row gap={8} justify="space-between" wraps>
          <Text variant="bodyStrong">{title}</Text>
          <Pill {...pill} />
        </Row>
        <Text variant="caption" colour="secondaryText">
          {joinDetails(sentTime, isDisplayed && 'Shown above')}
        </Text>
      </Column>
      {version.changes.length === 0 && <Text variant="caption">{version.summary}</Text>}
      {version.changes.map((change, index) => (
        <Row key={index} gap={8} align="flex-start">
          <Icon name={CHANGE_ICONS[change.type]} size={18} colour="accentText" />
          <Text variant="caption" style={styles.change}>
            {change.description}
          </Text>
        </Row>
      ))}
    </Card>
  );
  return isDisplayed ? (
    <View accessible aria-label={label}>
      {card}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={() => onPress()}>
      {card}
    </Touchable>
  );
}

interface OfferVersionsProps {
  offer: OfferDetail;
  onOpenVersion(offerId: string): void;
}

/** The negotiation, newest version first. */
export function OfferVersions({ offer, onOpenVersion }: OfferVersionsProps): ReactElement {
  const cards = offer.versions.map((version, index) => (
    <VersionCard
      key={version.id}
      version={version}
      isCounter={index > 0}
      isDisplayed={version.id === offer.id}
      onPress={() => onOpenVersion(version.id)}
    />
  ));
  return <Section title="Negotiation">{cards.reverse()}</Section>;
}

const useStyles = createThemedStyles(colours => ({
  displayedCard: { borderColor: colours.accent },
  change: { flex: 1 },
}));
