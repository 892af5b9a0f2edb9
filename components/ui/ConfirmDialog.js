import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useAction } from '../../lib/hooks/useAction';
import { Button, IconButton } from './Button';
import { IconTile } from './Icon';
import { ButtonRow } from './Layout';
import { ErrorNotice } from './Notice';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Asks before something that cannot be undone. It stays open, with the error, if `onConfirm` fails. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  successMessage,
  onConfirm,
  onSuccess,
  onClose,
}) {
  const action = useAction(onConfirm, {
    successMessage,
    showsErrorInline: true,
    onSuccess() {
      onClose();
      return onSuccess?.();
    },
  });
  return (
    <Overlay label={title} justifyContent="center" onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        className="max-h-[90%] w-[90%] max-w-[400px] grow-0 rounded-2xl border border-strong bg-card"
      >
        <View className="gap-4 p-6">
          <View className="items-center gap-3">
            <IconTile name="alert-circle" tone="red" size={60} isRound />
            <Text role="heading" aria-level={2} variant="section" className="text-center">
              {title}
            </Text>
            <Text tone="muted" className="text-center">
              {message}
            </Text>
          </View>
          <ErrorNotice error={action.error} />
          <ButtonRow>
            <Button variant="secondary" label={cancelLabel} onPress={onClose} />
            <Button
              variant="danger"
              label={confirmLabel}
              isBusy={action.isPending}
              onPress={action.run}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </Overlay>
  );
}

/** A button that opens a ConfirmDialog with the props in `dialog`. */
export function ConfirmButton({ dialog, isIconOnly, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const Trigger = isIconOnly ? IconButton : Button;
  return (
    <>
      <Trigger variant="dangerOutlined" onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <ConfirmDialog {...dialog} onClose={() => setIsOpen(false)} />}
    </>
  );
}
