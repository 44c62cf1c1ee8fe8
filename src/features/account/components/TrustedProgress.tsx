import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TRUSTED_TRADE_COUNT } from '../../../core/api/generated/constants';
import type { User } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatCount } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { useCurrentUser } from '../useAccount';

function describeProgress({ trusted, hasStandingFail, completedTrades }: User): {
  title: string;
  detail: string;
} {
  if (trusted) {
    return {
      title: 'You’re a Trusted Trader',
      detail: `${formatCount(completedTrades, 'trade')} with a clean record.`,
    };
  }
  if (hasStandingFail) {
    return {
      title: 'Trusted needs a clean record',
      detail:
        'A pair of yours didn’t pass inspection. A review that overturns the result clears it.',
    };
  }
  return {
    title: `${formatCount(TRUSTED_TRADE_COUNT - completedTrades, 'trade')} to Trusted`,
    detail: `Complete ${TRUSTED_TRADE_COUNT} trades with no failed pair to earn the badge.`,
  };
}

export function TrustedProgress(): ReactElement {
  const styles = useStyles();
  const user = useCurrentUser();
  const { title, detail } = describeProgress(user);

  return (
    <Card>
      <Row gap={12}>
        <Icon
          name={user.trusted ? 'check-decagram' : 'check-decagram-outline'}
          size={30}
          colour="accent"
        />
        <Column flex={1}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" colour="secondaryText">
            {detail}
          </Text>
        </Column>
      </Row>
      {!user.trusted && !user.hasStandingFail && (
        <Row aria-hidden gap={5}>
          {Array.from({ length: TRUSTED_TRADE_COUNT }, (_, index) => (
            <View
              key={index}
              style={[styles.step, index < user.completedTrades && styles.completedStep]}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colours => ({
  step: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colours.border },
  completedStep: { backgroundColor: colours.accent },
}));
