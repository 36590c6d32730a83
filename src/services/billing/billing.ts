/** What the app needs of a store. A call that fails rejects, with `BillingRefusal` if the store said no. */
export interface Billing {
  /** The price, as the store words it. */
  getProducts: () => Promise<string>;
  /** A purchase that the store leaves pending must not settle until its outcome is known. */
  purchase: () => Promise<'active' | 'cancelled'>;
  restore: () => Promise<'active' | 'none'>;
  getStatus: () => Promise<{ active: boolean; checkedAt: string }>;
  /** Opens the store's subscription page. */
  openManage: () => Promise<void>;
  takesPayment: boolean;
  /** Only for a subscription that no store's page lists. */
  cancel?: () => Promise<void>;
}

/** The store was reached and declined. Any other error counts as an unreachable store. */
export class BillingRefusal extends Error {}
