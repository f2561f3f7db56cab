import { fatigueQuestions, type FatigueLevel } from '@workplace/domain/fatigue';
import { t } from 'i18next';
import type { Fact } from '@/components/ui/facts';
import type { IconName } from '@/components/ui/icon';
import type { PillProps } from '@/components/ui/pill';
import type { Tone } from '@/constants/theme';

export const levelLooks: Record<FatigueLevel, { tone: Tone; icon: IconName }> = {
  low: { tone: 'good', icon: 'checkmark-circle' },
  moderate: { tone: 'caution', icon: 'alert-circle' },
  high: { tone: 'bad', icon: 'warning' },
};

export const adviceSetting = { low: 'adviceLow', moderate: 'adviceModerate', high: 'adviceHigh' } as const;

export function levelPill(level: FatigueLevel): PillProps {
  return { ...levelLooks[level], label: t(`status.${level}`) };
}

/** Each question's topic with the answer in words. */
export function answerFacts(answers: readonly number[]): Fact[] {
  return fatigueQuestions.map((id, position) => {
    const { topic, options } = t(`fatigue.questions.${id}`, { returnObjects: true });
    return [topic, options[answers[position] ?? 0] ?? ''];
  });
}
