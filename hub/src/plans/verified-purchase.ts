/** What a store has signed, in the same shape for every store. */
export interface VerifiedPurchase {
  transactionId: string;
  productId: string;
  purchasedAt: Date;
  quantity: number;
  /** The user id that the app attached when buying. A promotional code has none. */
  userId: string | null;
}
