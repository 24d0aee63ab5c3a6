import { maybeCompleteAuthSession } from 'expo-web-browser';
import { type ReactElement, useEffect } from 'react';
import { Spinner } from '@/components/query-view';
import { goBack } from '@/navigation/go-back';

/** Where Google sends a browser's pop-up back to. It hands its address to the page that opened it, which closes it. */
export function ProviderReturn(): ReactElement {
  useEffect(() => {
    if (maybeCompleteAuthSession().type !== 'success') goBack();
  }, []);
  return <Spinner />;
}
