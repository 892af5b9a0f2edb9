import { View } from 'react-native';
import { AuthFrame } from '../../components/auth/AuthFrame';
import { JoinVenueRows } from '../../components/auth/JoinVenueRows';
import { MenuRow } from '../../components/ui';
import { resetTo } from '../../lib/navigation';

export default function WelcomeScreen() {
  return (
    <AuthFrame
      title="Welcome to Handstamp"
      subtitle="What brings you here? You can add a role at any time."
    >
      <View>
        <MenuRow
          icon="moon"
          tone="violet"
          title="Continue as a guest"
          subtitle="Find events, buy passes and order"
          onPress={() => resetTo('/')}
        />
        <JoinVenueRows />
      </View>
    </AuthFrame>
  );
}
