import type { PropsWithChildren, ReactElement } from 'react';
import type { ImportRow } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { useSheet } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { formatCount } from '../../../ui/format/text';
import { useColours } from '../../../ui/theme';
import { CONDITION_OPTIONS } from '../../closet/closet.messages';
import { listShoeProposals, type ShoeProposal } from '../rowShoes';
import type { ImportDraft } from '../useImportDraft';
import { UnlistedShoesSheet } from './UnlistedShoesSheet';

function QuestionCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactElement {
  const colours = useColours();
  return (
    <Card gap={10} style={{ borderColor: colours.accent }}>
      <Column gap={2}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" colour="secondaryText">
          {message}
        </Text>
      </Column>
      <Row gap={8} wraps>
        {children}
      </Row>
    </Card>
  );
}

/** The questions that one tap answers for many rows. */
export function BulkQuestions({
  rows,
  draft,
}: {
  rows: ImportRow[];
  draft: ImportDraft;
}): ReactElement {
  const { settings, updateSettings, addCorrections } = draft;
  const errorRows = rows.filter(row => row.status === 'error');
  const missingConditionCount = errorRows.filter(row => row.isConditionMissing).length;
  const matchedRows = errorRows.filter(row => row.isStrongMatch);
  const duplicateRows = rows.filter(row => row.skipReason === 'duplicate');
  const proposals = listShoeProposals(rows);
  const unlistedSheet = useSheet<ShoeProposal[]>();

  return (
    <>
      {proposals.length > 1 && (
        <QuestionCard
          title={`${formatCount(proposals.length, 'shoe')} aren’t in our catalogue yet`}
          message="We can add them from the details in your file."
        >
          <Button
            label={`Add ${formatCount(proposals.length, 'shoe')} as unlisted`}
            isCompact
            onPress={() => unlistedSheet.openSheet(proposals)}
          />
        </QuestionCard>
      )}
      {matchedRows.length > 1 && (
        <QuestionCard
          title={`We recognised ${formatCount(matchedRows.length, 'name')}`}
          message="Each has one clear match, shown below."
        >
          <Button
            label={`Confirm ${formatCount(matchedRows.length, 'match', 'matches')}`}
            isCompact
            onPress={() =>
              addCorrections(
                matchedRows.map(({ row, suggestedShoeIds }) => ({
                  row,
                  shoeId: suggestedShoeIds[0],
                })),
              )
            }
          />
        </QuestionCard>
      )}
      {missingConditionCount > 1 && (
        <QuestionCard
          title={`${formatCount(missingConditionCount, 'row')} have no condition`}
          message="You can still change each row afterwards."
        >
          {CONDITION_OPTIONS.map(({ value, label }) => (
            <Button
              key={value}
              label={`All ${label.toLowerCase()}`}
              variant="muted"
              isCompact
              isLoading={settings.defaults?.condition === value}
              onPress={() =>
                updateSettings({ defaults: { ...settings.defaults, condition: value } })
              }
            />
          ))}
        </QuestionCard>
      )}
      {duplicateRows.length > 1 && (
        <QuestionCard
          title={`${formatCount(duplicateRows.length, 'row')} are already in your Closet`}
          message="We’ll skip them, unless they’re extra pairs."
        >
          <Button
            label="Include them all"
            variant="muted"
            isCompact
            onPress={() =>
              addCorrections(duplicateRows.map(({ row }) => ({ row, isIncluded: true })))
            }
          />
        </QuestionCard>
      )}
      <UnlistedShoesSheet controller={unlistedSheet} onConfirm={addCorrections} />
    </>
  );
}
