import type { ReactElement } from 'react';
import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS } from '../../../core/api/generated/constants';
import type { MemberSummary } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Chip } from '../../../ui/components/Chip';
import { Row } from '../../../ui/components/Layout';
import { ErrorNotice, OfflineNote } from '../../../ui/components/Notice';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { FieldMessage, TextField } from '../../../ui/components/TextField';
import { formatUsername } from '../../../ui/format/text';
import { REPORT_REASON_LABELS } from '../social.messages';
import { useReportForm } from '../useReportForm';

interface ReportSheetProps {
  controller: SheetController;
  member: MemberSummary;
}

/** The form's state lives outside the sheet, so dismissing the sheet keeps the draft. */
export function ReportSheet({ controller, member }: ReportSheetProps): ReactElement {
  const form = useReportForm(member.id, controller.closeSheet);
  return (
    <Sheet
      controller={controller}
      title={`Report ${formatUsername(member.username)}`}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <OfflineNote action="send this report" />
          <Button
            label="Send report"
            isLoading={form.isSubmitting}
            requiresNetwork
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Text colour="secondaryText">
        This goes to our support team. The collector isn’t told who reported them.
      </Text>
      <Row role="radiogroup" aria-label="Reason" gap={8} wraps>
        {REPORT_REASONS.map(reason => (
          <Chip
            key={reason}
            role="radio"
            label={REPORT_REASON_LABELS[reason]}
            isSelected={form.values.reason === reason}
            onPress={() => form.setValue('reason', reason)}
          />
        ))}
      </Row>
      <FieldMessage error={form.getFieldError('reason')} />
      <TextField
        label="What happened? (optional)"
        multiline
        maxLength={MAX_REPORT_NOTE_LENGTH}
        {...form.bindTextField('note')}
      />
    </Sheet>
  );
}
