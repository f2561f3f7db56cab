import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountProvider } from '@/components/providers/account-provider';
import { TouchRoot } from '@/components/providers/touch-root';
import { fonts } from '@/constants/theme';
import SignInScreen from './(auth)/sign-in';
import TabsLayout from './(tabs)/_layout';

const typefaces = {
  [fonts.regular]: Inter_400Regular,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.heavy]: Inter_800ExtraBold,
};

export default function RootLayout(): ReactElement {
  const [loaded, error] = useFonts(typefaces);
  // A phone has the fonts on disk and needs them first; a browser swaps them in as they arrive.
  const ready = loaded || error !== null || Platform.OS === 'web';
  return (
    <TouchRoot>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <View className="flex-1 bg-navy">
          {ready && <AccountProvider signedIn={<TabsLayout />} signedOut={SignInScreen} />}
        </View>
      </SafeAreaProvider>
    </TouchRoot>
  );
}
