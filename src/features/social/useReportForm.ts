import * as z from 'zod/mini';
import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS } from '../../core/api/generated/constants';
import type { MemberReport } from '../../core/api/generated/types';
import { useForm, type Form } from '../../core/forms/useForm';
import { useApiMutation } from '../../core/queries/useApiMutation';
import { reportMember } from './social.service';

interface ReportValues {
  reason: MemberReport['reason'] | null;
  note: string;
}

const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: z.string().check(z.maxLength(MAX_REPORT_NOTE_LENGTH)),
});

export function useReportForm(userId: string, onSent: () => Promise<void>): Form<ReportValues> {
  const { mutateAsync } = useApiMutation({
    mutationFn: (api, report: MemberReport) => reportMember(api, userId, report),
    successMessage: 'Report sent to our support team',
    errorDisplay: 'inline',
    onSuccess: onSent,
  });
  const form = useForm<ReportValues, MemberReport>({
    initialValues: { reason: null, note: '' },
    schema: reportSchema,
    async onSubmit(report) {
      await mutateAsync(report);
      form.resetForm();
    },
  });
  return form;
}
