import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { getKindLabel, joinDetails } from '../../lib/labels';
import { useIsSmallPhone } from '../../lib/theme';
import { Badge, ButtonRow, Icon, Text } from '../ui';
import { Entrance } from '../ui/Entrance';

/** Green shows who it is; red shows why. */
export function summarizeResult({ isAccepted, name, kind, message }) {
  const kindLabel = kind && getKindLabel(kind);
  return isAccepted
    ? { title: name, subtitle: joinDetails(kindLabel, message) }
    : { title: message, subtitle: joinDetails(kindLabel, name) };
}

/** Fills its parent with green or red. `children` are the buttons for what comes next. */
export function ScanResult({ result, children }) {
  const { title, subtitle } = summarizeResult(result);
  const isSmallPhone = useIsSmallPhone();
  // On a phone, the alert role alone announces nothing.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(joinDetails(title, subtitle));
  }, [title, subtitle]);
  return (
    <View
      role="alert"
      aria-label={result.isAccepted ? 'Scan accepted' : 'Scan refused'}
      style={StyleSheet.absoluteFill}
      className={result.isAccepted ? 'bg-success' : 'bg-danger'}
    >
      <ScrollView
        tabIndex={0}
        contentContainerClassName="grow items-center justify-center gap-1 px-4 py-2"
      >
        <Entrance key={result.attemptId} effect="zoom">
          <Icon
            name={result.isAccepted ? 'checkmark-circle' : 'close-circle'}
            tone="white"
            size={isSmallPhone ? 44 : 112}
          />
        </Entrance>
        {result.underDrinkingAge && (
          <Badge icon="warning" tone="amber" label="Under drinking age: no alcohol" />
        )}
        <Text
          variant="hero"
          tone="white"
          numberOfLines={result.isAccepted ? 2 : undefined}
          className="text-center"
        >
          {title}
        </Text>
        <Text variant="section" tone="white" numberOfLines={2} className="text-center">
          {subtitle}
        </Text>
      </ScrollView>
      <View className="w-full max-w-[600px] self-center px-4 pb-3">
        <ButtonRow>{children}</ButtonRow>
      </View>
    </View>
  );
}
