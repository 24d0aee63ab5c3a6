import type { ReactNode } from 'react';
import { AlertListener } from '@/alerts/alert-listener';
import { PurchaseCompleter } from '@/colours/purchase-completer';
import { OfflineServices } from '@/offline/offline-services';
import { TipsAhead } from '@/tips/tips-ahead';

/** Whatever runs for as long as one account is signed in. It is mounted afresh for each account. */
export function AccountServices({ children }: { children: ReactNode }): ReactNode {
  return (
    <OfflineServices>
      {children}
      <AlertListener />
      <PurchaseCompleter />
      <TipsAhead />
    </OfflineServices>
  );
}
