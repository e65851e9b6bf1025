import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const TEAL = '#1F5560';
const GOLD = '#E3C77E';
const BRASS = '#CFA94E';
const PAPER_EDGE = '#E2DFD6';

/** A policy, a certificate and a passport. Paper keeps its colours in the dark. */
export function DocumentsPicture(): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={248} height={144} viewBox="0 0 248 144" fill="none" strokeLinecap="round">
        <G transform="translate(3 30) rotate(-12)">
          <Rect width={88} height={110} rx={8} fill="#FDFCFA" stroke={PAPER_EDGE} />
          <Path d="M0 8a8 8 0 0 1 8-8h72a8 8 0 0 1 8 8v18H0z" fill={TEAL} />
          <Path d="M14 13h30" stroke="#FFFFFF" strokeWidth={5} />
          <Path
            d="M14 41h22M50 41h22M14 53h14M50 53h16M14 70h22M50 70h22M14 82h16M14 97h30"
            stroke="#C5CAD2"
            strokeWidth={4}
          />
          <Circle cx={66} cy={90} r={9} stroke={TEAL} strokeWidth={2.5} />
        </G>
        <G transform="translate(159 12) rotate(12)">
          <Rect width={88} height={110} rx={8} fill="#FCF6E4" stroke={PAPER_EDGE} />
          <Rect x={7} y={7} width={74} height={96} rx={3} stroke={BRASS} strokeWidth={1.5} />
          <Path d="M24 23h40" stroke="#82662B" strokeWidth={6} />
          <Path d="M20 37h48M28 47h32" stroke="#DACDA6" strokeWidth={4} />
          <Path d="M38 80l-4 17 10-5 10 5-4-17z" fill={BRASS} />
          <Circle cx={44} cy={72} r={12} fill={BRASS} />
        </G>
        <G transform="translate(80 2)">
          <Rect width={88} height={112} rx={9} fill="#25365F" />
          <Path d="M7 1v110" stroke="#1B2848" strokeWidth={2} strokeLinecap="butt" />
          <Path d="M26 21h40" stroke={GOLD} strokeWidth={5} />
          <Circle cx={46} cy={56} r={20} stroke={GOLD} strokeWidth={2} />
          <Ellipse cx={46} cy={56} rx={9} ry={20} stroke={GOLD} strokeWidth={2} />
          <Path d="M26 56h40" stroke={GOLD} strokeWidth={2} />
          <Rect x={38} y={88} width={16} height={9} rx={2} fill={GOLD} />
        </G>
      </Svg>
    </View>
  );
}
