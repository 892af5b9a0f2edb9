import { View } from 'react-native';
import { Card, MenuRow, Row, Screen, Section, Text } from '../../components/ui';
import { api } from '../../lib/api';
import { useIsSignedIn } from '../../lib/AppContext';
import { saveTextFile } from '../../lib/device/files';
import { useAction } from '../../lib/hooks/useAction';

const TOPICS = [
  {
    icon: 'shield-checkmark',
    tone: 'green',
    title: 'Your data is not sold',
    text: 'Handstamp has no ads and no trackers, and does not sell or rent your data to anyone.',
  },
  {
    icon: 'file-tray-full',
    title: 'What we keep',
    text: 'Your name, e-mail, date of birth and, if you add it, your phone. Your passes, tables, orders, places in line and messages. We never see your card. Your location is used for one search and is not stored.',
  },
  {
    icon: 'eye',
    tone: 'blue',
    title: 'Who sees it',
    text: 'The door sees your name, your pass and whether you are of drinking age. The bar sees your order and first name. Managers see what you bought at their own venue. Friends at your booth see your name. Promoters see totals, never buyers.',
  },
  {
    icon: 'cloud',
    tone: 'violet',
    title: 'Who helps us',
    text: 'A payment provider takes your payments, and mail and push services deliver our messages. On a phone, crash reports go to Firebase Crashlytics without your name or e-mail.',
  },
];

async function downloadUserData() {
  const text = JSON.stringify(await api.account.exportData(), null, 2);
  await saveTextFile({ fileName: 'handstamp-data.json', mimeType: 'application/json', text });
}

export default function PrivacyScreen() {
  const isSignedIn = useIsSignedIn();
  const download = useAction(downloadUserData);
  const signOutOthers = useAction(api.auth.signOutOtherDevices, {
    successMessage: 'Your other devices are signed out.',
  });
  return (
    <Screen title="Privacy">
      {isSignedIn && (
        <View>
          <MenuRow
            icon="download"
            tone="blue"
            title="Download my data"
            subtitle="Everything we hold about you, in one file"
            onPress={download.run}
          />
          <MenuRow
            icon="phone-portrait"
            tone="violet"
            title="Sign out other devices"
            subtitle="This one stays signed in"
            onPress={signOutOthers.run}
          />
        </View>
      )}
      <Section title="In plain words">
        {TOPICS.map(({ text, ...row }) => (
          <Card key={row.title}>
            <Row {...row} />
            <Text tone="muted">{text}</Text>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
