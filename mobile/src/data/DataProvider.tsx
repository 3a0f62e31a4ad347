import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { ServicesContext, type Services } from '../services/services';
import { useReceiptSync } from './billing';
import { queryClient } from './query-client';
import { restoreSession } from './session-lifecycle';

interface DataProviderProps {
  services: Services;
  children: ReactNode;
}

type RestoreState = { status: 'pending' | 'restored' } | { status: 'failed'; error: unknown };

function ReceiptSync() {
  useReceiptSync();
  return null;
}

/** Renders `children` once the stored session is restored. A storage error goes to the error boundary. */
export function DataProvider({ services, children }: DataProviderProps) {
  const [state, setState] = useState<RestoreState>({ status: 'pending' });

  useEffect(() => {
    restoreSession(services.apiUrl).then(
      () => setState({ status: 'restored' }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [services.apiUrl]);

  if (state.status === 'failed') throw state.error;
  if (state.status === 'pending') return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ReceiptSync />
        {children}
      </QueryClientProvider>
    </ServicesContext>
  );
}
