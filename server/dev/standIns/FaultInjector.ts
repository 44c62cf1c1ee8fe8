export const PROVIDER_OPERATIONS = [
  'createPayment',
  'capturePayment',
  'getPayment',
  'cancelPayment',
  'refundPayment',
  'sendPayout',
  'buyLabel',
  'voidLabel',
  'trackParcel',
  'findTrackingEvent',
  'openConversation',
  'sendMessage',
  'listReplies',
  'deleteConversation',
] as const;

/**
 * - `fail_before`: the call rejects without any effect.
 * - `timeout_after`: the call takes effect, then rejects.
 * - `pending`, `failed`: a new refund or payout gets that status.
 * - `unclaimed`: a new payout stays pending, with a link for its recipient to claim it.
 */
export const FAULTS = ['fail_before', 'timeout_after', 'pending', 'failed', 'unclaimed'] as const;

type ProviderOperation = (typeof PROVIDER_OPERATIONS)[number];
export type Fault = (typeof FAULTS)[number];

export class FaultInjector {
  private readonly queues = new Map<ProviderOperation, Fault[]>();

  /** Applies `fault` to `callCount` calls of `operation`, after any faults already queued for it. */
  injectFault(operation: ProviderOperation, fault: Fault, callCount = 1): void {
    const queue = this.queues.get(operation) ?? [];
    this.queues.set(operation, [...queue, ...Array<Fault>(callCount).fill(fault)]);
  }

  clearFaults(): void {
    this.queues.clear();
  }

  async runOperation<Result>(
    operation: ProviderOperation,
    applyEffect: (fault: Fault | undefined) => Result | Promise<Result>,
  ): Promise<Result> {
    const fault = this.queues.get(operation)?.shift();
    if (fault === 'fail_before') {
      throw new Error(`Injected fault: ${operation} failed before its effect`);
    }
    const result = await applyEffect(fault);
    if (fault === 'timeout_after') {
      throw new Error(`Injected fault: ${operation} timed out after its effect`);
    }
    return result;
  }
}
