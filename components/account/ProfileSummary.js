import { View } from 'react-native';
import { useUnreadCount, useWallet } from '../../lib/queries/account';
import { isUsable } from '../../lib/wallet';
import { formatDateWithYear } from '../../rules/time';
import { Card, FigureRow, IconLine, Text } from '../ui';

function getInitials(name) {
  const words = name.split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0].toUpperCase()).join('');
}

export function ProfileSummary({ user }) {
  const wallet = useWallet().data;
  const countUsable = (items) => items?.filter(isUsable).length ?? '–';
  const figures = [
    { label: 'Passes', value: countUsable(wallet?.passes) },
    { label: 'Tables', value: countUsable(wallet?.bookings) },
    { label: 'Unread', value: useUnreadCount() },
  ];
  return (
    <>
      <View className="items-center gap-1">
        <View className="mb-2 h-[88px] w-[88px] items-center justify-center rounded-full bg-fill">
          <Text variant="hero" tone="white">
            {getInitials(user.name)}
          </Text>
        </View>
        <Text variant="price" className="text-center">
          {user.name}
        </Text>
        <IconLine icon="mail-outline">{user.email}</IconLine>
        <IconLine icon="call-outline">{user.phone ?? 'No phone added'}</IconLine>
        <IconLine icon="gift-outline">{`Born ${formatDateWithYear(user.dob)}`}</IconLine>
      </View>
      <Card>
        <FigureRow figures={figures} />
      </Card>
    </>
  );
}
