import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeProvider } from '../../contexts/ThemeContext';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { radii, spacing, themes } from '../../theme';
import { Badge, Button, Card, IconButton, Notice, Skeleton, Text } from '../ui';
import { Illustration } from '../visuals';

const PREVIEW_HEIGHT = 260;
const SCANNER_SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export function BarcodeCamera({ onScan }) {
  const { permission, requestPermission } = useCameraAccess();
  const isFocused = useIsFocused();
  const lastBarcode = useRef(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  // The camera reports a barcode on every frame that shows it.
  function handleBarcodeScanned({ data }) {
    if (data === lastBarcode.current) return;
    lastBarcode.current = data;
    onScan(data);
  }

  if (!permission)
    return <Skeleton height={PREVIEW_HEIGHT} radius={radii.sheet} />;
  if (!permission.granted) {
    return (
      <PermissionCard
        canAskAgain={permission.canAskAgain}
        onRequest={requestPermission}
      />
    );
  }
  if (hasCameraFailed) {
    return (
      <Notice
        tone='caution'
        title='The camera didn’t start'
        message='You can type the number instead.'
      />
    );
  }

  return (
    <ThemeProvider scheme='dark'>
      <View style={styles.preview}>
        {isFocused && (
          <CameraView
            facing='back'
            enableTorch={isTorchOn}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={handleBarcodeScanned}
            onMountError={() => setHasCameraFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.guide} />
        <Badge
          icon='barcode-outline'
          label='Frame the barcode'
          style={styles.hint}
        />
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      </View>
    </ThemeProvider>
  );
}

function PermissionCard({ canAskAgain, onRequest }) {
  const { openSettings } = useDeviceServices();

  return (
    <Card style={styles.permission}>
      <Illustration name='search' size={132} />
      <Text variant='heading' role='heading' align='center'>
        Check any bottle
      </Text>
      <Text variant='detail' align='center'>
        {canAskAgain
          ? 'The camera reads the barcode. No photo is taken.'
          : 'Camera access is off for Tresswise. Turn it on to read barcodes.'}
      </Text>
      <Button
        variant='secondary'
        icon='camera-outline'
        label={canAskAgain ? 'Use the camera' : 'Open settings'}
        onPress={() => (canAskAgain ? onRequest() : openSettings())}
        style={styles.permissionButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: themes.dark.colors.surfacePage,
    overflow: 'hidden',
  },
  guide: {
    width: '72%',
    height: 120,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: themes.dark.colors.contentPrimary,
  },
  hint: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' },
  torch: { position: 'absolute', top: spacing.md, right: spacing.md },
  permission: { alignItems: 'center', gap: spacing.inline },
  permissionButton: { alignSelf: 'stretch', marginTop: spacing.sm },
});
