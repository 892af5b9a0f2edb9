import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { ThemeScope } from './ThemeScope';
import { ToastOutlet } from './Toast';

/** The dimmed backdrop of sheets and dialogs. A tap on it, Escape and Android's back button close it. */
export function Overlay({ label, justifyContent, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, alignItems: 'center', justifyContent }}
        >
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            className="absolute inset-0 bg-black/70"
          />
          {children}
        </KeyboardAvoidingView>
        <ToastOutlet />
      </ThemeScope>
    </Modal>
  );
}
