import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SignedOutProps } from '@/components/providers/account-provider';
import { Callout } from '@/components/ui/callout';
import { serverUrl } from '@/constants/server';
import { failureText } from '@/utils/failure-text';
import { CodeStep } from './_components/code-step';
import { EmailStep } from './_components/email-step';
import { Welcome } from './_components/welcome';

export default function SignInScreen({ lost, onToken }: SignedOutProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState<'mailed' | 'in hand'>();

  const step = code ? (
    <CodeStep email={email} mailed={code === 'mailed'} onToken={onToken} onBack={() => setCode(undefined)} />
  ) : (
    <EmailStep email={email} onChange={setEmail} onCode={setCode} onToken={onToken} />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        role="main"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingTop: top }}
      >
        <Welcome />
        <View
          className="gap-3 rounded-t-panel bg-white px-6 pt-6 column"
          style={{ paddingBottom: bottom + 24 }}
        >
          {lost && !code && <Callout tone="caution" title={failureText(lost)} />}
          {serverUrl ? (
            step
          ) : (
            <Callout tone="bad" title={t('signIn.noServer')} text={t('signIn.noServerHint')} />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
