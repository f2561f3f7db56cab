import { fatigueQuestions } from '@workplace/domain/fatigue';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { answerFacts } from '@/components/fatigue/levels';
import { Button } from '@/components/ui/button';
import { FailureCallout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Choices } from '@/components/ui/choices';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFatigue } from '@/hooks/api/use-fatigue';
import { useQueuedWrite } from '@/hooks/api/use-write';
import { useGo } from '@/hooks/use-go';
import { useToday } from '@/hooks/use-site-time';
import { useAppSelector } from '@/store';
import { remembered } from '@/store/slices/device';
import { LimitReached } from './_components/limit-reached';

// Long enough to see the choice, and for a glove's second touch to land on the same question.
const PAUSE = 220;
const icons = ['bed-outline', 'time-outline', 'eye-outline', 'bulb-outline', 'walk-outline'] as const;

export default function FatigueFormScreen(): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useDispatch();
  const today = useToday();
  const { leftToday } = useFatigue();
  const write = useQueuedWrite();
  const draft = useAppSelector(({ device }) => device.fatigueDraft);
  const answers = draft?.date === today ? draft.answers : [];

  const [wanted, setStep] = useState(answers.length);
  const [next, setNext] = useState<number>();
  useEffect(() => {
    if (next === undefined) return;
    const timer = setTimeout(() => (setStep(next), setNext(undefined)), PAUSE);
    return () => clearTimeout(timer);
  }, [next]);
  const step = Math.min(wanted, answers.length);
  const question = fatigueQuestions[step];
  // Or someone who scrolled to an answer would see the next answers without their question.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [step]);

  function answer(value: number): void {
    const changed = Object.assign([...answers], { [step]: value });
    dispatch(remembered({ fatigueDraft: { date: today, answers: changed } }));
    setNext(changed.length === fatigueQuestions.length ? changed.length : step + 1);
  }

  async function submit(): Promise<void> {
    const reply = await write.run({ kind: 'fatigue', method: 'POST', url: '/fatigue', body: { answers } });
    if (!reply?.data) return;
    go.instead('FatigueResult', reply.data.key);
    dispatch(remembered({ fatigueDraft: undefined }));
  }

  if (leftToday === 0 && answers.length === 0) {
    return (
      <Screen title={t('fatigue.title')}>
        <LimitReached />
      </Screen>
    );
  }
  const words = question && t(`fatigue.questions.${question}`, { returnObjects: true });
  const progress = words
    ? t('fatigue.progress', { step: step + 1, of: fatigueQuestions.length })
    : t('fatigue.review');
  return (
    <Screen
      title={t('fatigue.title')}
      subtitle={progress}
      scrollRef={scroll}
      pinned={<ProgressBar onDark label={progress} value={step} of={fatigueQuestions.length} />}
    >
      {words ? (
        <>
          <Text role="heading" aria-level={2} aria-live="polite" variant="title" className="min-h-20 pt-2">
            {words.text}
          </Text>
          <Choices
            key={question}
            label={words.text}
            options={words.options.map((label, value) => ({ label, value }))}
            value={answers[step]}
            onChange={answer}
          />
        </>
      ) : (
        <>
          <Card caption={t('fatigue.yourAnswers')}>
            {answerFacts(answers).map(([topic, said], position) => (
              <ListRow
                key={topic}
                bare
                icon={icons[position] ?? 'moon-outline'}
                title={said}
                lines={[topic]}
                onPress={() => setStep(position)}
              />
            ))}
          </Card>
          <FailureCallout failure={write.failure} />
          <Button label={t('fatigue.submit')} busy={write.busy} onPress={submit} />
        </>
      )}
      {step > 0 && (
        <Button
          kind="quiet"
          icon="arrow-back"
          label={t('fatigue.previous')}
          onPress={() => setStep(step - 1)}
        />
      )}
    </Screen>
  );
}
