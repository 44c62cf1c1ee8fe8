import { createRequiredContext } from '../../ui/createRequiredContext';
import type { MemberEventSource } from './RealtimeClient';

export const [RealtimeContext, useRealtime] =
  createRequiredContext<MemberEventSource>('RealtimeContext');
