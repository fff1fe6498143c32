import { UserFacingError } from '@/api/errorMessages';

const MESSAGES = {
  cancelled: "Purchase cancelled. You haven't been charged.",
  pending: 'Your purchase is waiting for approval. Your plan will change once it is approved.',
  failed: "The store couldn't complete your purchase. Your plan hasn't changed.",
  restoreFailed: "The store didn't restore your purchases. Sign in to the App Store and try again.",
} as const;

export class PurchaseError extends UserFacingError {
  constructor(reason: keyof typeof MESSAGES, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
  }
}
