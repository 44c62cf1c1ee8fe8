import type { ReactElement } from 'react';
import type { ImportProblem, Shoe } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { joinDetails } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TOUCH_SIZE } from '../../../ui/tokens';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { ATTRIBUTE_CHOICES } from '../imports.messages';
import type { PreviewRowProps } from './PreviewRow';

interface ProblemCardProps extends PreviewRowProps {
  suggestedShoe: Shoe | undefined;
  onPickSize(): void;
  onSearchCatalogue(): void;
  onAddUnlistedShoe(): void;
}

interface QuickFix {
  label: string;
  onPress(): void;
}

function listSizeFixes({ row, shoe, onChange, onPickSize }: ProblemCardProps): QuickFix[] {
  const sizeUS = row.suggestedSizeUS;
  const manualFix = { label: 'Pick size', onPress: onPickSize };
  const sizeCategory = (shoe ?? row.proposedShoe)?.sizeCategory;
  if (!sizeCategory || sizeUS === null) {
    return [manualFix];
  }
  const label = `Use ${formatSizeWithScale(sizeUS, sizeCategory)}`;
  return [{ label, onPress: () => onChange({ sizeUS }) }, manualFix];
}

function listQuickFixes({ field }: ImportProblem, props: ProblemCardProps): QuickFix[] {
  switch (field) {
    case 'shoeId':
      return props.row.isStrongMatch
        ? []
        : [
            { label: 'Search', onPress: props.onSearchCatalogue },
            { label: 'Add as unlisted', onPress: props.onAddUnlistedShoe },
          ];
    case 'sizeUS':
      return listSizeFixes(props);
    case 'quantity':
    case 'flawNote':
      return [];
    default:
      return ATTRIBUTE_CHOICES[field].options.map(({ value, label }) => ({
        label,
        onPress: () => props.onChange({ [field]: value }),
      }));
  }
}

/** A row's first problem, with the answers that take one tap. */
export function ProblemCard(props: ProblemCardProps): ReactElement {
  const { row, shoe, suggestedShoe, isPending, onEdit, onChange } = props;
  const styles = useStyles();
  const [problem, ...otherProblems] = row.problems;
  const quickFixes = problem ? listQuickFixes(problem, props) : [];
  const fixButtons = quickFixes.map(fix => (
    <Button key={fix.label} variant="muted" isCompact disabled={isPending} {...fix} />
  ));
  const shoeName = shoe?.name ?? row.source.name;
  const context = joinDetails(
    !problem?.message.includes(shoeName) && shoeName,
    otherProblems.map(({ message }) => message).join(' '),
  );

  return (
    <Card
      role="group"
      aria-label={`Row ${row.row}`}
      aria-busy={isPending}
      gap={10}
      style={styles.card}
    >
      <Column gap={2}>
        <Row style={styles.header}>
          <Text
            variant="overline"
            colour={row.isStrongMatch ? 'accentText' : 'danger'}
            style={styles.rowNumber}
          >
            Row {row.row}
          </Text>
          <Button
            label="Edit"
            aria-label={`Edit row ${row.row}`}
            variant="plain"
            isCompact
            disabled={isPending}
            style={styles.headerButton}
            onPress={onEdit}
          />
          <Button
            label="Skip"
            aria-label={`Skip row ${row.row}`}
            variant="plain"
            isCompact
            disabled={isPending}
            style={styles.headerButton}
            onPress={() => onChange({ isIncluded: false })}
          />
        </Row>
        <Row gap={10}>
          <Column flex={1} gap={2}>
            <Text variant="bodyStrong">{problem?.message}</Text>
            {context !== '' && (
              <Text variant="caption" colour="secondaryText" numberOfLines={3}>
                {context}
              </Text>
            )}
          </Column>
          {fixButtons.length === 1 && <Column style={styles.inlineFix}>{fixButtons}</Column>}
        </Row>
      </Column>
      {suggestedShoe && (
        <Row gap={10}>
          <ShoeTile url={suggestedShoe.stockImageUrl} size={52} />
          <Column flex={1}>
            <Text variant="caption" colour="secondaryText">
              {row.isStrongMatch
                ? joinDetails('Clear match', suggestedShoe.sku)
                : `Did you mean ${suggestedShoe.sku}?`}
            </Text>
            <Text variant="captionStrong">{suggestedShoe.name}</Text>
          </Column>
          <Button
            label="Use"
            aria-label={`Use ${suggestedShoe.name}`}
            isCompact
            disabled={isPending}
            onPress={() => onChange({ shoeId: suggestedShoe.id })}
          />
        </Row>
      )}
      {fixButtons.length > 1 && (
        <Row gap={8} wraps>
          {fixButtons}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colours => ({
  card: { marginBottom: 10, paddingTop: 0, borderWidth: 2, borderColor: colours.dangerSurface },
  header: { marginBottom: -10, marginRight: -10, zIndex: 1 },
  headerButton: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 10 },
  inlineFix: { paddingTop: 8 },
  rowNumber: { flex: 1 },
}));
