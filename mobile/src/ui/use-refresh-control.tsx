import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../theme';

/** Returns a `refreshControl` element that spins only for a pull, not for background refetches. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
}
