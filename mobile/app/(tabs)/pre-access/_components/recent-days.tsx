import { RECENT_DAYS, standingFiling } from '@workplace/domain/declaration';
import { datesUpTo } from '@workplace/domain/site-time';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { declarationFacts } from '@/components/declaration-facts';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Card } from '@/components/ui/card';
import { FactRows } from '@/components/ui/facts';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { colors, tones } from '@/constants/theme';
import type { OwnFiling } from '@/hooks/api/use-declarations';
import { useSiteFormat, useToday } from '@/hooks/use-site-time';
import { formatDate, formatDay } from '@/utils/dates';
import { statusPill } from '@/utils/status-pill';

const icons = { cleared: 'checkmark-circle', referred: 'medkit', unsent: 'cloud-offline' } as const;

const statusOf = ({ sent, outcome }: OwnFiling): keyof typeof icons => (sent ? outcome : 'unsent');

function Day({
  date,
  standing,
  chosen,
  onPress,
}: {
  date: string;
  standing: OwnFiling | undefined;
  chosen: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { tone, label } = standing
    ? statusPill(statusOf(standing))
    : ({ tone: 'neutral', label: t('declaration.noneThatDay') } as const);
  return (
    <Touch
      role="tab"
      aria-label={`${formatDay(date)}: ${label}`}
      aria-selected={chosen}
      onPress={onPress}
      className={`mr-1.5 items-center gap-0.5 rounded-control border-2 px-1.5 py-2 ${tones[tone].soft} ${chosen ? 'border-navy' : 'border-transparent'}`}
    >
      <Text variant="small" color="text-muted-strong">
        {formatDate(date, 'EEE')}
      </Text>
      <Text variant="strong">{formatDate(date, 'd')}</Text>
      <Icon name={standing ? icons[statusOf(standing)] : 'remove'} size={18} color={colors[tone].DEFAULT} />
    </Touch>
  );
}

export function RecentDays({ filings }: { filings: OwnFiling[] }): ReactElement {
  const { t } = useTranslation();
  const { time, dayAndTime } = useSiteFormat();
  const today = useToday();
  const [chosen = today, choose] = useState<string>();
  const [opened, open] = useState<OwnFiling>();
  const strip = useRef<ScrollView>(null);
  const filedOn = (day: string): OwnFiling[] => filings.filter(({ date }) => date === day);
  const revisions = filedOn(chosen);
  const standing = standingFiling(revisions);
  return (
    <Card caption={t('declaration.recent')}>
      <ScrollView
        horizontal
        role="tablist"
        ref={strip}
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      >
        {datesUpTo(today, RECENT_DAYS).map((date) => (
          <Day
            key={date}
            date={date}
            standing={standingFiling(filedOn(date))}
            chosen={date === chosen}
            onPress={() => choose(date)}
          />
        ))}
      </ScrollView>
      {!standing && (
        <ListRow
          bare
          icon="remove"
          tone="neutral"
          title={t('declaration.noneThatDay')}
          lines={[formatDay(chosen)]}
        />
      )}
      {[...revisions].reverse().map((filing) => (
        <ListRow
          key={filing.key}
          bare
          icon={icons[statusOf(filing)]}
          title={time(filing.completedAt)}
          lines={[t(filing === standing ? 'declaration.stands' : 'declaration.replaced')]}
          pill={{ ...statusPill(statusOf(filing)), ...(filing !== standing && { tone: 'neutral' }) }}
          onPress={() => open(filing)}
        />
      ))}
      {opened && (
        <BottomSheet title={dayAndTime(opened.completedAt)} onClose={() => open(undefined)}>
          <FactRows facts={declarationFacts(opened)} />
        </BottomSheet>
      )}
    </Card>
  );
}
