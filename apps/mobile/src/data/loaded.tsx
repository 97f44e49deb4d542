import type { ReactNode } from 'react';
import { ActivityIndicator, Button, Text, View } from 'react-native';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh. Without any, a spinner or the failure with a retry. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <ActivityIndicator aria-label="Loading" />;
  return (
    <View>
      <Text role="alert">{query.error.message}</Text>
      <Button title="Try again" onPress={() => query.refetch()} />
    </View>
  );
}
