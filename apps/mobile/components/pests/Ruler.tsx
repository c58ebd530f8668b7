import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { typography, useTheme } from '@/lib/theme';

const HEIGHT = 30;
const MIN_TICK_SPACING = 4;
const TICKS_PER_LABEL = 10;
const LABEL_WIDTH = 34;

function getTickLength(index: number): number {
  if (index % TICKS_PER_LABEL === 0) return 14;
  return index % 5 === 0 ? 10 : 6;
}

export function Ruler({ width, pointsPerMm }: { width: number; pointsPerMm: number }) {
  const { colors } = useTheme();
  const mmPerTick = [1, 2, 5, 10].find((mm) => mm * pointsPerMm >= MIN_TICK_SPACING) ?? 20;
  const tickSpacing = mmPerTick * pointsPerMm;
  const tickCount = Math.floor(width / tickSpacing) + 1;
  const ticks = Array.from({ length: tickCount }, (_, index) => ({
    index,
    x: index * tickSpacing + 0.5,
  }));
  const labelledTicks = ticks.filter(
    ({ index, x }) => index % TICKS_PER_LABEL === 0 && x + LABEL_WIDTH / 2 <= width,
  );
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      <Path
        d={`M0 0.5H${width}${ticks.map(({ index, x }) => `M${x} 0v${getTickLength(index)}`).join('')}`}
        stroke={colors.textMuted}
      />
      {labelledTicks.map(({ index, x }) => (
        <SvgText
          key={index}
          x={x}
          y={HEIGHT - 3}
          fill={colors.textMuted}
          fontFamily={typography.tab.fontFamily}
          fontSize={typography.tab.fontSize}
          textAnchor={index === 0 ? 'start' : 'middle'}
        >
          {index === 0 ? '0' : `${(index * mmPerTick) / 10} cm`}
        </SvgText>
      ))}
    </Svg>
  );
}
