import { useIsFocused } from '@react-navigation/native';
import { standingFiling } from '@workplace/domain/declaration';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Screen } from '@/components/ui/screen';
import { readinessLooks } from '@/constants/readiness';
import { useDeclarations, useReadiness } from '@/hooks/api/use-declarations';
import { useGo } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-site-time';
import { Holder } from './_components/holder';
import { RotatingCode } from './_components/rotating-code';

export default function CredentialScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const declarations = useDeclarations();
  const readiness = useReadiness(declarations);
  const today = useToday();
  const unsentToday = declarations.filings.filter(({ sent, date }) => !sent && date === today);
  const focused = useIsFocused();
  return (
    <Screen title={t('credential.title')} hero={<Holder />}>
      {focused && <RotatingCode waiting={standingFiling(unsentToday)} />}
      <Callout {...readinessLooks[readiness]} {...t(`readiness.${readiness}`, { returnObjects: true })}>
        {readiness === 'undeclared' && (
          <Button label={t('home.declare')} onPress={() => go.to('PreAccess')} />
        )}
      </Callout>
    </Screen>
  );
}
