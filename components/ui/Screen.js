import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../lib/navigation';
import { GRADIENTS } from '../../lib/theme';
import { AREAS, useWorkspace } from '../../lib/workspaces';
import { IconButton } from './Button';
import { ConnectionBanner } from './ConnectionBanner';
import { QueryPlaceholder } from './QueryView';
import { Text } from './Text';

export function BackButton({ variant, onPress }) {
  const workspace = useWorkspace();
  return (
    <IconButton
      label="Back"
      icon="arrow-back"
      variant={variant}
      onPress={onPress ?? (() => goBack(AREAS[workspace?.role]?.path))}
    />
  );
}

/** The dark gradient behind the door's header and the sign-in hero, in both themes. */
export function NightBackdrop({ children }) {
  const isFocused = useIsFocused();
  return (
    <LinearGradient colors={GRADIENTS.night} style={{ paddingTop: useSafeAreaInsets().top }}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}

/** Centres its content: a phone's width for guests, a laptop's if `isWide`. */
export function Column({ isWide, className = '', children }) {
  return (
    <View
      className={`w-full self-center ${isWide ? 'max-w-[1200px]' : 'max-w-[600px]'} ${className}`}
    >
      {children}
    </View>
  );
}

function Header({ title, titleVariant, subtitle, hasBack, onBack, isWide, actions }) {
  return (
    <View style={{ paddingTop: useSafeAreaInsets().top }}>
      <Column isWide={isWide} className="min-h-16 flex-row items-center gap-2 px-4 py-2">
        {hasBack && <BackButton onPress={onBack} />}
        <View className={`flex-1 ${hasBack ? 'pl-1' : ''}`}>
          <Text
            role="heading"
            aria-level={1}
            variant={titleVariant ?? (hasBack ? 'section' : 'title')}
            numberOfLines={1}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="meta" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </Column>
    </View>
  );
}

/**
 * The frame of every screen. `toolbar` is pinned under the header and `footer` within a thumb's reach.
 * `isTab` screens have the tab bar below them; `header` replaces the standard header.
 */
export function Screen({
  header,
  toolbar,
  footer,
  isTab,
  hasBack = !isTab,
  isWide,
  isScrollable = true,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View
      className={`flex-1 bg-page ${isFocused ? '' : 'web:invisible'}`}
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {header ?? <Header hasBack={hasBack} isWide={isWide} {...headerProps} />}
        <ConnectionBanner />
        {toolbar && (
          <Column isWide={isWide} className="gap-2 px-4 pb-1 pt-2">
            {toolbar}
          </Column>
        )}
        {isScrollable ? (
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="flex-1">
            <Column isWide={isWide} className="gap-4 p-4">
              {children}
            </Column>
          </ScrollView>
        ) : (
          <Column isWide={isWide} className="flex-1">
            {children}
          </Column>
        )}
        <View
          className={footer ? 'border-t border-line bg-card' : ''}
          style={{ paddingBottom: bottomInset }}
        >
          {footer && (
            <Column isWide={isWide} className="gap-2 px-4 py-3">
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * For a screen whose frame depends on its data: a plain frame stands in until `children(data)` can render.
 * A form sets `needsFreshData`, because saving values from the cache would undo newer changes.
 */
export function QueryScreen({ query, needsFreshData, children, ...screenProps }) {
  if (query.data !== undefined && (!needsFreshData || query.isFetchedAfterMount))
    return children(query.data);
  return (
    <Screen {...screenProps}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
