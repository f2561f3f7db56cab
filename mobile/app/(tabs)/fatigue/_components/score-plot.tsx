import { fatigueLevels, levelRanges, TOP_SCORE, type FatigueThresholds } from '@workplace/domain/fatigue';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import { levelLooks } from '@/components/fatigue/levels';
import { Text } from '@/components/ui/text';
import { colors, tones } from '@/constants/theme';
import type { OwnResult } from '@/hooks/api/use-fatigue';
import { formatDate } from '@/utils/dates';

const HEIGHT = 180;
// gifted-charts leaves this much above the top of its axis.
const TOP = 10;
// It also cuts off whatever lies below its zero, so the plot starts one score lower.
const FLOOR = 1;
const INSET = 10;
const TICKS = [0, 5, 10, 15, 20];

const yOf = (score: number): number => TOP + HEIGHT * (1 - (score + FLOOR) / (TOP_SCORE + FLOOR));

/** Each band's edge lies halfway between two scores, so that no point sits on one. */
function Bands({ thresholds }: { thresholds: FatigueThresholds }): ReactElement[] {
  const ranges = levelRanges(thresholds);
  return fatigueLevels.map((level) => {
    const [top, bottom] = [yOf(ranges[level][1] + 0.5), yOf(ranges[level][0] - 0.5)];
    const { soft, border } = tones[levelLooks[level].tone];
    return (
      <View
        key={level}
        className={`absolute w-full ${soft} ${border} ${level === 'low' ? '' : 'border-b'}`}
        style={{ top, height: bottom - top }}
      />
    );
  });
}

function toPoint({ score, level, sent }: OwnResult, chosen: boolean): lineDataItem {
  const shape = sent
    ? { dataPointRadius: chosen ? 7 : 4 }
    : { dataPointShape: 'rectangular', dataPointWidth: 11, dataPointHeight: 11 };
  return { value: score + FLOOR, dataPointColor: colors[levelLooks[level].tone].DEFAULT, ...shape };
}

interface Props {
  /** Oldest first. */
  points: OwnResult[];
  thresholds: FatigueThresholds;
  chosenKey: string | undefined;
  onChoose(key: string): void;
}

export function ScorePlot({ points, thresholds, chosenKey, onChoose }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const single = points.length === 1;
  const start = single ? width / 2 : INSET;
  const spacing = single ? width : (width - 2 * INSET) / (points.length - 1);
  // The middle date is shown only where a point lies close to the middle.
  const dated = single
    ? points
    : [points[0], ...(points.length > 8 ? [points[points.length >> 1]] : []), points.at(-1)];

  return (
    <View className="gap-1 pl-6">
      {TICKS.map((score) => (
        <Text
          key={score}
          variant="small"
          color="text-muted"
          allowFontScaling={false}
          className="absolute left-0 w-5 text-right"
          style={{ top: yOf(score) - 8, fontSize: 12, lineHeight: 16 }}
        >
          {score}
        </Text>
      ))}
      <View
        testID="score-plot"
        className="overflow-hidden"
        style={{ height: HEIGHT + TOP }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Bands thresholds={thresholds} />
        {width > 0 && (
          <LineChart
            data={points.map((point) => toPoint(point, point.key === chosenKey))}
            width={width}
            height={HEIGHT}
            maxValue={TOP_SCORE + FLOOR}
            yAxisExtraHeight={TOP}
            initialSpacing={start}
            spacing={spacing}
            endSpacing={0}
            color={colors.muted.DEFAULT}
            thickness={1.5}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disableScroll
          />
        )}
        {points.map(({ key }, index) => (
          <Pressable
            key={key}
            testID="score-point"
            aria-hidden
            tabIndex={-1}
            onPress={() => onChoose(key)}
            className="absolute z-50 h-full items-center"
            style={{ left: start + spacing * (index - 0.5), width: Math.max(0, spacing) }}
          >
            <View className={`h-full w-0.5 ${key === chosenKey ? 'bg-navy/30' : ''}`} />
          </Pressable>
        ))}
      </View>
      <View className={`flex-row flex-wrap ${single ? 'justify-center' : 'justify-between'}`}>
        {dated.map((point, index) => (
          <Text key={index} variant="small" color="text-muted">
            {point && formatDate(point.date, 'd MMM')}
          </Text>
        ))}
      </View>
    </View>
  );
}
