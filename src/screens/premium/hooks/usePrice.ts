import { useEffect, useState } from 'react';
import { useServices } from '#/hooks/useServices';
import type { BillingResult } from '#/services/billing/billingCalls';

/** The store's price, which is undefined while it loads. */
export function usePrice() {
  const { subscription } = useServices();
  const [price, setPrice] = useState<BillingResult<string>>();

  useEffect(() => {
    if (!price) void subscription.getPrice().then(setPrice);
  }, [price, subscription]);

  return { price, reloadPrice: () => setPrice(undefined) };
}
