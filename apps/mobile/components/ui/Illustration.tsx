import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/lib/theme';

// The scenes sit on a light tint in both colour schemes, so their own colours are fixed.
const STROKE_COLOR = '#14382C';
const FILL_COLOR = '#FFFFFF';
const ACCENT_COLOR = '#CDEE6E';
const BEETLE_COLOR = '#D9772B';

function Beetle({ x, y, rotation }: { x: number; y: number; rotation: number }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation})`} strokeWidth={2}>
      <Path d="M-8-4l-7-5M-9 2h-8M-8 8l-7 6M8-4l7-5M9 2h8M8 8l7 6M-2-13l-4-6M2-13l4-6" />
      <Circle cy={-9} r={4.5} fill={STROKE_COLOR} />
      <Ellipse cy={2} rx={9.5} ry={11.5} fill={BEETLE_COLOR} />
      <Path d="M0-9v22" />
    </G>
  );
}

const SCENES = {
  search: (
    <>
      <Path d="M98 96l26 26" strokeWidth={11} />
      <Circle cx={72} cy={70} r={36} fill={ACCENT_COLOR} />
      <Circle cx={72} cy={70} r={28} fill={FILL_COLOR} />
      <Beetle x={72} y={71} rotation={25} />
    </>
  ),
  chat: (
    <>
      <Path
        d="M82 78h36a12 12 0 0 1 12 12v32l-11-8H82a12 12 0 0 1-12-12V90a12 12 0 0 1 12-12z"
        fill={ACCENT_COLOR}
      />
      <Path
        d="M46 36h44a16 16 0 0 1 16 16v24a16 16 0 0 1-16 16H44l-14 11V52a16 16 0 0 1 16-16z"
        fill={FILL_COLOR}
      />
      <Path d="M88 103h24" />
      <Beetle x={68} y={65} rotation={30} />
    </>
  ),
  bag: (
    <>
      <Path d="M46 58h68l5 60a7 7 0 0 1-7 8H48a7 7 0 0 1-7-8z" fill={FILL_COLOR} />
      <Path d="M63 70V51a17 17 0 0 1 34 0v19" />
      <Path d="M68 110c-2-18 8-26 26-26 1 18-8 27-26 26z" fill={ACCENT_COLOR} />
      <Path d="M64 115l19-20" />
      <Beetle x={124} y={48} rotation={-35} />
    </>
  ),
  parcel: (
    <>
      <Path d="M80 44l42 19v44l-42 20-42-20V63z" fill={FILL_COLOR} />
      <Path d="M80 83l42-20v44l-42 20z" fill={ACCENT_COLOR} />
      <Path d="M38 63l42 20M59 54l42 19v15M49 96l14 7" />
      <Beetle x={119} y={38} rotation={40} />
    </>
  ),
  calendar: (
    <>
      <Rect x={36} y={44} width={84} height={76} rx={12} fill={FILL_COLOR} />
      <Path d="M36 66V56a12 12 0 0 1 12-12h60a12 12 0 0 1 12 12v10z" fill={ACCENT_COLOR} />
      <Path d="M56 36v15M100 36v15M52 82h8M74 82h8M96 82h8M52 102h8M74 102h8" />
      <Beetle x={116} y={114} rotation={-30} />
    </>
  ),
  book: (
    <>
      <Path d="M28 60v58h104V60z" fill={ACCENT_COLOR} />
      <Path
        d="M80 56c-12-9-28-10-44-8v60c16-2 32-1 44 8 12-9 28-10 44-8V48c-16-2-32-1-44 8z"
        fill={FILL_COLOR}
      />
      <Path d="M80 56v60M47 66l21 3M47 79l21 3M47 92l13 2" />
      <Beetle x={102} y={82} rotation={10} />
    </>
  ),
  offline: (
    <>
      <Path d="M52 98a21 21 0 0 1-2-42 30 30 0 0 1 57-3 23 23 0 0 1 2 45z" fill={FILL_COLOR} />
      <Circle cx={80} cy={72} r={15} fill={ACCENT_COLOR} />
      <Path d="M70 62l20 20" />
      <Path d="M40 128c14-12 26 6 44-4" strokeDasharray="1 7" />
      <Beetle x={106} y={120} rotation={80} />
    </>
  ),
  error: (
    <>
      <Path d="M73 38a8 8 0 0 1 14 0l38 66a8 8 0 0 1-7 12H42a8 8 0 0 1-7-12z" fill={FILL_COLOR} />
      <Path d="M80 62v24M80 100v.5" strokeWidth={7} />
      <Beetle x={121} y={58} rotation={-30} />
    </>
  ),
} satisfies Record<string, ReactElement>;

export type IllustrationName = keyof typeof SCENES;

export function Illustration({ name, size = 152 }: { name: IllustrationName; size?: number }) {
  const { tints } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 160 160" aria-hidden>
      <Circle cx={80} cy={80} r={78} fill={tints.protected} />
      <G
        fill="none"
        stroke={STROKE_COLOR}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {SCENES[name]}
      </G>
    </Svg>
  );
}
