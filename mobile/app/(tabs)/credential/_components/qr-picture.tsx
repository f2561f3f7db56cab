import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '@/constants/theme';

const AWAKE = 'credential';

export const QrPicture = memo(function QrPicture({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 60, height * 0.42, 320);

  useEffect(() => {
    // A browser may refuse; the code shows all the same.
    const awake = activateKeepAwakeAsync(AWAKE);
    awake.catch(() => {});
    return () => void awake.then(() => deactivateKeepAwake(AWAKE)).catch(() => {});
  }, []);

  return (
    <View accessible role="img" aria-label={t('credential.code')} className="self-center">
      <QRCode
        value={text}
        size={size}
        quietZone={size / 9}
        ecl="M"
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
});
