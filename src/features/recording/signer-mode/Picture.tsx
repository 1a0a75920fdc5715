import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/design';

const RIDGES =
  'M42 34Q60 24 78 34M33 53C42 32 78 32 87 53M38 78C32 60 44 46 60 46C75 46 86 57 83 75M49 87C40 72 45 54 60 54C71 54 76 63 74.5 73C74 78 75 82 77 85M59 91C52 80 50 62 60 62C67 62 66 70 66 75C66 81 67 85 69 89';

function Drawing({ of, paper }: { of: PictureName; paper: string }) {
  switch (of) {
    case 'signature':
      return (
        <>
          <Rect x={22} y={42} width={72} height={46} rx={7} fill={paper} />
          <Path d="M32 73C40 66 45 53 41 53C36 53 38 76 44 73C48 71 49 64 52 65C54 66 53 73 57 72C59 71.5 61 69 64 71" />
          <Path d="M68 69L70 58L90 29A5.5 5.5 0 0 1 99 35L78 64Z" fill={paper} />
        </>
      );
    case 'print':
      return <Path d={RIDGES} />;
    case 'ink':
      return (
        <>
          <Rect x={37} y={32} width={46} height={56} rx={6} fill={paper} stroke="none" />
          <Path d="M28 40V32Q28 25 35 25H43M77 25H85Q92 25 92 32V40M92 80V88Q92 95 85 95H77M43 95H35Q28 95 28 88V80" />
          <Path d={RIDGES} transform="translate(22.8 22.8) scale(0.62)" strokeWidth={4} />
        </>
      );
    case 'handBack':
      return (
        <>
          <Rect x={31} y={27} width={38} height={66} rx={8} fill={paper} />
          <Path d="M45 34H55M41 60L48 67L60 53M78 60H98M90 52L98 60L90 68" />
        </>
      );
  }
}

export type PictureName = 'signature' | 'print' | 'ink' | 'handBack';

export function Picture({ of, size }: { of: PictureName; size: number }) {
  const { card, tones } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Circle cx={60} cy={60} r={60} fill={tones.accent.tint} />
      <G
        fill="none"
        stroke={tones.accent.fill}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Drawing of={of} paper={card} />
      </G>
    </Svg>
  );
}
