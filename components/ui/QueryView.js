import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { getErrorMessage } from '../../lib/api/client';
import { EmptyState } from './EmptyState';

function Skeleton() {
  const [opacity] = useState(() => new Animated.Value(0.35));
  useEffect(() => {
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 900, useNativeDriver: Platform.OS !== 'web' });
    const animation = Animated.loop(Animated.sequence([fadeTo(0.75), fadeTo(0.35)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity, gap: 16 }}>
      {[0, 1, 2].map((index) => (
        <View key={index} className="h-28 rounded-lg bg-strong" />
      ))}
    </Animated.View>
  );
}

/** What a query without data shows: its error with a retry, or a skeleton. */
export function QueryPlaceholder({ query }) {
  if (!query.error) return <Skeleton />;
  const isOffline = query.error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline' : 'alert-circle'}
      tone="amber"
      title={isOffline ? "You're offline" : "That didn't load"}
      message={
        isOffline ? 'This will load as soon as you are back online.' : getErrorMessage(query.error)
      }
      action={{ label: 'Try again', variant: 'secondary', onPress: query.refetch }}
    />
  );
}

/** Calls `children(data)` whenever there is data, so cached data stays up through a failed refresh. */
export function QueryView({ query, children }) {
  return query.data === undefined ? <QueryPlaceholder query={query} /> : children(query.data);
}
