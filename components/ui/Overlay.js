import { useIsFocused } from 'expo-router';
import { NavigationContext } from 'expo-router/react-navigation';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { ThemeScope } from './ThemeScope';
import { ToastOutlet } from './Toast';

const SetTopLayerContext = createContext(null);

function Layer({ justifyContent, isCovered, onClose, children }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { alignItems: 'center', justifyContent }]}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        className="absolute inset-0 bg-black/70"
      />
      {children}
    </KeyboardAvoidingView>
  );
}

function ModalOverlay({ label, ...layerProps }) {
  const [topLayerProps, setTopLayerProps] = useState(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={(topLayerProps ?? layerProps).onClose}
    >
      <ThemeScope>
        <SetTopLayerContext.Provider value={setTopLayerProps}>
          <Layer {...layerProps} isCovered={topLayerProps !== null} />
        </SetTopLayerContext.Provider>
        {topLayerProps && <Layer {...topLayerProps} />}
        <ToastOutlet />
      </ThemeScope>
    </Modal>
  );
}

// A modal would otherwise stay above the screen that a 401 or a tapped push opens.
function ScreenOverlay(props) {
  return useIsFocused() && <ModalOverlay {...props} />;
}

function NestedOverlay(layerProps) {
  const setTopLayerProps = useContext(SetTopLayerContext);
  useLayoutEffect(() => {
    setTopLayerProps(layerProps);
    return () => setTopLayerProps(null);
  }, [layerProps, setTopLayerProps]);
  return null;
}

/** The dimmed backdrop of sheets and dialogs. A tap on it, Escape and Android's back button close it. */
export function Overlay(props) {
  const isNested = useContext(SetTopLayerContext) !== null;
  const isInsideScreen = Boolean(useContext(NavigationContext));
  // When two nested Modals close together, iOS dismisses only the inner one and the outer blocks all touches.
  if (isNested && Platform.OS === 'ios') return <NestedOverlay {...props} />;
  return isInsideScreen ? <ScreenOverlay {...props} /> : <ModalOverlay {...props} />;
}
