import { View } from 'react-native';
import { WorkspaceSwitcher } from '../shell/WorkspaceSwitcher';
import { Column, NightBackdrop, Screen } from '../ui';
import { WorkingEventButton } from './WorkingEvent';

/** The frame of door and bar tabs. `headerContent` goes under the title, on the gradient. */
export function StationScreen({ title, actions, headerContent, ...screenProps }) {
  const header = (
    <NightBackdrop>
      <Column isWide className="gap-1.5 px-4 py-2">
        <View className="flex-row items-center gap-2">
          <WorkingEventButton title={title} />
          {actions}
          <WorkspaceSwitcher variant="overlay" />
        </View>
        {headerContent}
      </Column>
    </NightBackdrop>
  );
  return <Screen isTab isWide header={header} {...screenProps} />;
}
