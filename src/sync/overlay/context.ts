/** What an overlay needs to know about the outbox entry that it applies. */
export interface OverlayContext {
  userId: string;
  createdAt: string;
  isPending: boolean;
}
