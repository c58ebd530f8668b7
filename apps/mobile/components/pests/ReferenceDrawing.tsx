import Svg, { Path } from 'react-native-svg';

import type { ReferenceObject } from '@/lib/pests/size';
import { useTheme, type ColorName } from '@/lib/theme';

type Drawing = { heightMm: number; shapes: { path: string; fill: ColorName }[] };

// Coordinates are millimetres.
const DRAWINGS: Record<ReferenceObject['name'], Drawing> = {
  rice: {
    heightMm: 2.2,
    shapes: [{ path: 'M.1 1.1C.5-.2 5 -.2 5.9 1.1 5 2.4.5 2.4.1 1.1Z', fill: 'warningFill' }],
  },
  match: {
    heightMm: 3.4,
    shapes: [
      { path: 'M.1.7H41V2.7H.1Z', fill: 'warningFill' },
      { path: 'M40.5.6C42-.2 44.9 0 44.9 1.7S42 3.6 40.5 2.8Z', fill: 'danger' },
    ],
  },
  pencil: {
    heightMm: 8,
    shapes: [
      { path: 'M.5.5H157V7.5H.5Z', fill: 'accent' },
      { path: 'M157 .5 175 4 157 7.5Z', fill: 'warningFill' },
      { path: 'M169 2.8 175 4 169 5.2Z', fill: 'text' },
    ],
  },
};

type ReferenceDrawingProps = { object: ReferenceObject; pointsPerMm: number };

export function ReferenceDrawing({ object, pointsPerMm }: ReferenceDrawingProps) {
  const { colors } = useTheme();
  const { heightMm, shapes } = DRAWINGS[object.name];
  return (
    <Svg
      width={object.lengthMm * pointsPerMm}
      height={heightMm * pointsPerMm}
      viewBox={`0 0 ${object.lengthMm} ${heightMm}`}
      aria-hidden
    >
      {shapes.map(({ path, fill }) => (
        <Path
          key={path}
          d={path}
          fill={colors[fill]}
          stroke={colors.warning}
          vectorEffect="non-scaling-stroke"
        />
      ))}
    </Svg>
  );
}
