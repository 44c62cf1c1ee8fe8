import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/ApiError.js';
import { getActiveTrader } from '../members/members.service.js';
import { sendMemberReport } from '../support/support.service.js';
import type { MemberReport } from './social.schemas.js';

export function reportMember(
  context: AppContext,
  reporterId: string,
  userId: string,
  { reason, note }: MemberReport,
): void {
  const member = getActiveTrader(context, userId);
  if (member.id === reporterId) {
    throw new ApiError(422, 'self_report', 'You can’t report yourself.');
  }
  sendMemberReport(context, reporterId, member.id, reason, note);
}
