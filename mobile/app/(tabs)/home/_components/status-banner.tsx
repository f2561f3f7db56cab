import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '@/components/ui/hero-card';
import { Touch } from '@/components/ui/touch';
import { readinessLooks } from '@/constants/readiness';
import type { Readiness } from '@/hooks/api/use-declarations';
import { useGo } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-site-time';
import { formatDay } from '@/utils/dates';

export function StatusBanner({ readiness }: { readiness: Readiness }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { title, text } = t(`readiness.${readiness}`, { returnObjects: true });
  const aboutDeclaration = readiness === 'undeclared' || readiness === 'referred';
  return (
    <Touch
      aria-label={`${title}. ${text}`}
      onPress={() => go.to(aboutDeclaration ? 'PreAccess' : 'Credential')}
    >
      <HeroCard {...readinessLooks[readiness]} label={formatDay(useToday())} figure={title} detail={text} />
    </Touch>
  );
}
