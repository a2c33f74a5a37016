import type { ReactNode } from 'react';
import { Notice, type NoticeProps } from '@/components/ui';
import type { StoreTransaction } from '@/hooks/billing';
import { ApiError } from '@/services/api/client';
import type { PurchaseOutcome } from '@/services/billing/purchases';
import { describeError } from '@/utils/errorMessages';

const noticesByOutcome: Partial<Record<PurchaseOutcome, NoticeProps>> = {
  pending: {
    tone: 'warning',
    icon: 'time-outline',
    title: 'Waiting for the store',
    message: 'Pro starts as soon as your payment is approved.',
  },
  cancelled: { tone: 'neutral', message: 'Purchase cancelled. You haven’t been charged.' },
  failed: {
    tone: 'error',
    title: 'The payment didn’t go through',
    message: 'Check your payment method and try again.',
  },
  nothingToRestore: { tone: 'neutral', message: 'This store account has no Camber Pro subscription.' },
};

/** Explains a purchase or restore that did not end in Pro. */
export function StoreTransactionNotice({ transaction }: { transaction: StoreTransaction }): ReactNode {
  const { data: outcome, error, variables: request } = transaction;
  if (error instanceof ApiError && error.isRetryable && request?.type === 'purchase') {
    return (
      <Notice
        tone="warning"
        title="Paid, not confirmed yet"
        message="Camber will keep trying. You won’t be charged again."
        action={{ label: 'Retry', onPress: () => transaction.mutate({ type: 'restore' }) }}
      />
    );
  }
  if (error) return <Notice tone="error" message={describeError(error)} />;
  const notice = outcome && noticesByOutcome[outcome];
  return notice && <Notice {...notice} />;
}
