import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { queryClient, useDataReady } from '../../data';
import { Guard } from './guard';

export function RootLayout(): ReactNode {
  if (!useDataReady()) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <Guard routeName={route.name}>{children}</Guard>}
      />
    </QueryClientProvider>
  );
}
