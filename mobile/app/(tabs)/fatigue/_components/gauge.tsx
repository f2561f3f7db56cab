import { fatigueLevels, levelRanges, TOP_SCORE } from '@workplace/domain/fatigue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { levelLooks } from '@/components/fatigue/levels';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { colors, fonts, tones } from '@/constants/theme';
import type { OwnResult } from '@/hooks/api/use-fatigue';

const [CENTRE_X, CENTRE_Y, RADIUS] = [120, 116, 100];

/** The arc runs half a point past each end, so that every score has a slice of its own. */
function onArc(score: number): { x: number; y: number } {
  const angle = (Math.PI * (score + 0.5)) / (TOP_SCORE + 1);
  return { x: CENTRE_X - RADIUS * Math.cos(angle), y: CENTRE_Y - RADIUS * Math.sin(angle) };
}

export function Gauge({ result }: { result: OwnResult }): ReactElement {
  const { t } = useTranslation();
  const { score, level } = result;
  const { tone, icon } = levelLooks[level];
  const ranges = levelRanges(result);
  const marker = onArc(score);
  return (
    <View className="items-center gap-1 pt-1">
      <View accessible role="img" aria-label={t('fatigue.scoreLabel', { score, top: TOP_SCORE })}>
        <Svg width={240} height={124}>
          {fatigueLevels.map((band) => {
            const [from, to] = [onArc(ranges[band][0] - 0.44), onArc(ranges[band][1] + 0.44)];
            const path = `M ${from.x} ${from.y} A ${RADIUS} ${RADIUS} 0 0 1 ${to.x} ${to.y}`;
            return (
              <Path
                key={band}
                d={path}
                fill="none"
                stroke={colors[levelLooks[band].tone].DEFAULT}
                strokeWidth={16}
                opacity={band === level ? 1 : 0.3}
              />
            );
          })}
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={11}
            fill={colors.white}
            stroke={colors.ink}
            strokeWidth={4}
          />
          <SvgText
            x={CENTRE_X}
            y={92}
            textAnchor="middle"
            fontFamily={fonts.heavy}
            fontSize={48}
            fill={colors.ink}
          >
            {score}
          </SvgText>
          <SvgText
            x={CENTRE_X}
            y={114}
            textAnchor="middle"
            fontFamily={fonts.semibold}
            fontSize={15}
            fill={colors.muted.DEFAULT}
          >
            {t('fatigue.ofTop', { top: TOP_SCORE })}
          </SvgText>
        </Svg>
      </View>
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={28} color={colors[tone].DEFAULT} />
        <Text role="heading" aria-level={2} variant="result" color={tones[tone].text} className="shrink">
          {t(`status.${level}`)}
        </Text>
      </View>
    </View>
  );
}
