import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { useProfile } from '@/auth/profile';
import { completePurchase } from './purchasing';

/** Tries on opening and on each return to the front: Play refunds a purchase that is not recorded within three days. */
export function PurchaseCompleter(): null {
  const { id, plusOwned } = useProfile();
  useQuery({
    queryKey: queryKeys.purchaseUnderWay,
    queryFn: () => completePurchase(id),
    enabled: !plusOwned,
    staleTime: 0,
  });
  return null;
}
