import { View } from 'react-native';
import { getErrorMessage } from '../../lib/api/client';
import { getTintStyle } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICON_BY_TONE = {
  red: 'alert-circle',
  amber: 'warning',
  green: 'checkmark-circle',
  blue: 'information-circle',
};

export function Notice({ tone = 'blue', icon = ICON_BY_TONE[tone], children }) {
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      className="flex-row items-center gap-2.5 rounded-md p-3"
      style={getTintStyle(tone)}
    >
      <Icon name={icon} tone={tone} />
      <Text className="flex-1">{children}</Text>
    </View>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }) {
  return error ? <Notice tone="red">{getErrorMessage(error)}</Notice> : null;
}
