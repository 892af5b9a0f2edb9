import { router } from 'expo-router';
import { View } from 'react-native';
import { MenuRow } from '../ui';

export function JoinVenueRows() {
  return (
    <View>
      <MenuRow
        icon="business"
        title="Create a venue"
        subtitle="Sell passes and run your door and bar"
        onPress={() => router.push('/auth/new-venue')}
      />
      <MenuRow
        icon="key"
        tone="amber"
        title="Enter an invite code"
        subtitle="Join as staff or a promoter"
        onPress={() => router.push('/auth/invite')}
      />
    </View>
  );
}
