// SCAFFOLD
/** For Settings: the subscription status and the Subscribe button. */
export function SubscriptionCard(): null {
  return null;
}
