import {
  declarationQuestions,
  NOTE_LIMIT,
  toAnswerList,
  type QuestionId,
  type YesNoAnswers,
} from '@workplace/domain/declaration';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/ui/button';
import { Callout, FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import type { Read } from '@/hooks/api/use-read';
import { useQueuedWrite } from '@/hooks/api/use-write';
import { useToday } from '@/hooks/use-site-time';
import { useAppSelector } from '@/store';
import { remembered, type DeclarationDraft } from '@/store/slices/device';
import { AnswerSummary } from './answer-summary';
import { YesNoQuestion } from './yes-no-question';

const groups = ['symptoms', 'exposure', 'fitness'] as const;

interface Props {
  read: Read<unknown>;
  replacing: boolean;
  onOpenChange(open: boolean): void;
  /** Below the form. */
  children?: ReactNode;
}

export function DeclarationForm({ read, replacing, onOpenChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();
  const kept = useAppSelector(({ device }) => device.declarationDraft);
  const draft: DeclarationDraft = kept?.date === today ? kept : { date: today, answers: {}, note: '' };
  const change = (part: Partial<DeclarationDraft>): unknown =>
    dispatch(remembered({ declarationDraft: { ...draft, ...part } }));

  const write = useQueuedWrite();
  const [isUpdate] = useState(replacing);
  const [tried, setTried] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const rows = useRef<Partial<Record<QuestionId, View | null>>>({});

  const gaps = declarationQuestions.filter(({ id }) => draft.answers[id] === undefined);
  const noteTooLong = draft.note.trim().length > NOTE_LIMIT;
  const progress = { value: declarationQuestions.length - gaps.length, of: declarationQuestions.length };

  async function submit(): Promise<void> {
    setTried(true);
    if (gaps[0] && content.current)
      rows.current[gaps[0].id]?.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y }));
    if (gaps[0] || noteTooLong) return;

    onOpenChange(true);
    // Pasted text can hold characters that the server refuses, and a note must never hold up the answers.
    const note = draft.note.replace(/[^\P{Cc}\n\t]/gu, ' ').trim();
    const answers = toAnswerList({ answers: draft.answers as YesNoAnswers, note });
    const reply = await write.run({
      kind: 'declaration',
      method: 'POST',
      url: '/declarations',
      body: { answers },
    });
    if (!reply?.data) return;
    onOpenChange(false);
    dispatch(remembered({ declarationDraft: undefined }));
  }

  return (
    <Screen
      title={t('declaration.title')}
      subtitle={t('declaration.progress', progress)}
      pinned={<ProgressBar onDark label={t('declaration.progress', progress)} {...progress} />}
      read={read}
      scrollRef={scroll}
      onBack={isUpdate ? () => onOpenChange(false) : undefined}
    >
      <View ref={content} className="gap-3">
        {isUpdate && <Callout tone="info" title={t('declaration.replaces')} />}
        {groups.map((group) => (
          <Card key={group} caption={t(`declaration.groups.${group}`)}>
            {declarationQuestions
              .filter((question) => question.group === group)
              .map(({ id }) => (
                <YesNoQuestion
                  key={id}
                  ref={(row) => void (rows.current[id] = row)}
                  id={id}
                  value={draft.answers[id]}
                  missed={tried && draft.answers[id] === undefined}
                  onChange={(value) => change({ answers: { ...draft.answers, [id]: value } })}
                />
              ))}
          </Card>
        ))}
        <Card>
          <TextField
            multiline
            label={t('declaration.note')}
            hint={t('declaration.noteHint')}
            limit={NOTE_LIMIT}
            error={noteTooLong ? t('problems.too_long', { limit: NOTE_LIMIT }) : undefined}
            value={draft.note}
            onChangeText={(note) => change({ note })}
          />
        </Card>
        <AnswerSummary answers={draft.answers} />
        <FailureCallout failure={write.failure} />
        <Button label={t('declaration.submit')} busy={write.busy} onPress={submit} />
        {children}
      </View>
    </Screen>
  );
}
