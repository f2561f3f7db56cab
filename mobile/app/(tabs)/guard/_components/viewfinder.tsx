import { CameraView, useCameraPermissions, type BarcodeSettings } from 'expo-camera';
import { use, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet, View } from 'react-native';
import { Locked } from '@/components/providers/locked';
import { RoundButton } from '@/components/ui/button';
import { Text, TextGrowth } from '@/components/ui/text';
import { CameraBlocked } from './camera-blocked';

const qrOnly: BarcodeSettings = { barcodeTypes: ['qr'] };

export function Viewfinder({
  checking,
  onCode,
}: {
  checking: boolean;
  onCode(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [permission, ask, recheck] = useCameraPermissions({ request: true });
  const locked = use(Locked);
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);

  useEffect(() => {
    // The guard may be coming back from the settings.
    const appState = AppState.addEventListener('change', (state) => state === 'active' && void recheck());
    return () => appState.remove();
  }, [recheck]);

  if (broken || permission?.granted === false) {
    const retry = (): void => {
      setBroken(false);
      void ask();
    };
    return <CameraBlocked cause={broken ? 'broken' : 'denied'} onRetry={retry} />;
  }
  return (
    <View className="h-[44vh] min-h-56 items-center justify-center gap-3 overflow-hidden rounded-tile bg-ink">
      {permission && !locked && (
        <CameraView
          style={StyleSheet.absoluteFill}
          enableTorch={torch}
          barcodeScannerSettings={qrOnly}
          onBarcodeScanned={({ data }) => onCode(data)}
          onMountError={() => setBroken(true)}
        />
      )}
      <View className="aspect-square h-3/5 rounded-tile border-4 border-white" />
      <View className="rounded-full bg-ink px-4 py-1.5">
        <TextGrowth value={1.2}>
          <Text aria-live="polite" variant="strong" color="text-white">
            {t(checking ? 'gate.checking' : 'gate.aim')}
          </Text>
        </TextGrowth>
      </View>
      <View className="absolute right-3 top-3 rounded-full bg-ink">
        <RoundButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={t(torch ? 'gate.torchOff' : 'gate.torchOn')}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}
