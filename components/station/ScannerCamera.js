import { useQuery } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Linking, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { subscribeToAppState } from '../../lib/device/appState';
import { prepareQrDecoder } from '../../lib/device/qrDecoder';
import { useAction } from '../../lib/hooks/useAction';
import { Button, Icon, IconButton, Text } from '../ui';

// A code counts as still in view until the camera has not reported it for this long.
const OUT_OF_VIEW_MS = 3000;
const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
const CORNER_CLASSES = [
  'left-0 top-0 border-l-[3px] border-t-[3px]',
  'right-0 top-0 border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 border-b-[3px] border-r-[3px]',
];

function CameraPrompt({ title, message, action }) {
  return (
    <ScrollView tabIndex={0} contentContainerClassName="grow items-center justify-center gap-2 p-4">
      <Icon name="camera-outline" tone="accent" size={40} />
      <Text variant="section" tone="white" className="text-center">
        {title}
      </Text>
      <Text
        tone="white"
        className="max-w-80 text-center"
      >{`${message} You can also type the code below.`}</Text>
      {action && <Button className="mt-1" {...action} />}
    </ScrollView>
  );
}

function PermissionPrompt({ permission, requestPermission }) {
  const request = useAction(requestPermission);
  const openSettings = useAction(() => Linking.openSettings());
  if (permission.status === 'undetermined') {
    return (
      <CameraPrompt
        title="Scan with the camera"
        message="Handstamp uses it only to read QR codes."
        action={{ label: 'Allow camera', onPress: request.run }}
      />
    );
  }
  // A web page cannot open the browser's settings.
  if (Platform.OS === 'web') {
    return (
      <CameraPrompt
        title="Camera access is off"
        message="Open this site's settings in your browser and allow the camera."
        action={{ label: 'Try again', onPress: request.run }}
      />
    );
  }
  return (
    <CameraPrompt
      title="Camera access is off"
      message="Allow the camera in Settings to scan."
      action={{ label: 'Open settings', onPress: openSettings.run }}
    />
  );
}

function Viewfinder({ onCode, onError }) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenAtByCodeRef = useRef(new Map());
  // In a browser the camera keeps the first handler that it was given.
  const onCodeRef = useRef(onCode);
  useEffect(() => {
    onCodeRef.current = onCode;
  });

  function handleBarcode({ data }) {
    const lastSeenAt = lastSeenAtByCodeRef.current.get(data) ?? 0;
    lastSeenAtByCodeRef.current.set(data, Date.now());
    if (Date.now() - lastSeenAt > OUT_OF_VIEW_MS) onCodeRef.current(data);
  }

  return (
    <>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleBarcode}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View className="pointer-events-none absolute inset-0 items-center justify-center">
        <View className="aspect-square h-3/5 max-h-64">
          {CORNER_CLASSES.map((classes) => (
            <View key={classes} className={`absolute h-6 w-6 border-accent ${classes}`} />
          ))}
        </View>
      </View>
      <View className="absolute right-4 top-4">
        <IconButton
          variant={isTorchOn ? 'white' : 'overlay'}
          label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
          icon="flashlight"
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

/** Calls `onCode` once for each QR code that comes into view. */
export function ScannerCamera({ onCode }) {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const decoderQuery = useQuery({
    queryKey: ['qr-decoder'],
    queryFn: () => prepareQrDecoder().then(() => true),
    staleTime: 'static',
  });

  // Picks up a permission that was granted in the system's settings.
  useEffect(
    () => subscribeToAppState((state) => state === 'active' && refreshPermission()),
    [refreshPermission],
  );

  function retryCamera() {
    setHasFailed(false);
    decoderQuery.refetch();
  }

  if (!permission) return null;
  if (!permission.granted)
    return <PermissionPrompt permission={permission} requestPermission={requestPermission} />;
  if (hasFailed || decoderQuery.isError) {
    return (
      <CameraPrompt
        title="The camera didn't start"
        message="Another app may be using it."
        action={{ label: 'Try again', onPress: retryCamera }}
      />
    );
  }
  return (
    isFocused &&
    decoderQuery.isSuccess && <Viewfinder onCode={onCode} onError={() => setHasFailed(true)} />
  );
}
