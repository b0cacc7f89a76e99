import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { tones } from '../../theme';
import { Drawing } from './Drawing';

// `top` and `bottom` are the y coordinates of a full and an empty container.
const OUTLINES = {
  shampoo: {
    body: 'M15 14H25C31 15 34 19 34 25V65Q34 70 29 70H11Q6 70 6 65V25C6 19 9 15 15 14Z',
    cap: 'M14 11V5Q14 3 16 3H24Q26 3 26 5V11Z',
    top: 17,
    bottom: 70,
  },
  conditioner: {
    body: 'M5 4H35L29.5 55Q29 58 26 58H14Q11 58 10.5 55Z',
    cap: 'M12 61H28V68Q28 70 26 70H14Q12 70 12 68Z',
    top: 7,
    bottom: 58,
  },
  mask: {
    body: 'M3 36H37V63Q37 70 30 70H10Q3 70 3 63Z',
    cap: 'M3 33V28Q3 25 6 25H34Q37 25 37 28V33Z',
    top: 38,
    bottom: 70,
  },
  leave_in: {
    body: 'M15 21H25Q31 22 31 30V66Q31 70 27 70H13Q9 70 9 66V30Q9 22 15 21Z',
    cap: 'M14 18V12H17V8H14V3H23V12H26V18Z',
    top: 24,
    bottom: 70,
  },
  styler: {
    body: 'M14 23H26Q34 23 34 31V65Q34 70 29 70H11Q6 70 6 65V31Q6 23 14 23Z',
    cap: 'M14 20V15H19V9H15V5H28L32 9H21V15H26V20Z',
    top: 26,
    bottom: 70,
  },
  oil: {
    body: 'M15 31H25Q33 33 33 41V65Q33 70 28 70H12Q7 70 7 65V41Q7 33 15 31Z',
    cap: 'M14 28V20H17V11Q17 7 20 7Q23 7 23 11V20H26V28Z',
    top: 34,
    bottom: 70,
  },
};

/** `fraction` is the remainder from 0 to 1, or null when it is unknown. */
export function BottleGauge({ category, fraction, tone = 'accent' }) {
  const { colors } = useTheme();
  const clipId = useId();
  const { body, cap, top, bottom } = OUTLINES[category];
  const isKnown = typeof fraction === 'number';
  const color = isKnown ? colors[tones[tone].content] : colors.borderControl;
  const level = bottom - (bottom - top) * fraction;

  return (
    <Drawing
      label={
        isKnown
          ? `About ${Math.round(fraction * 100)}% left`
          : 'Amount left unknown'
      }
      width={40}
      height={72}
      viewBox='0 0 40 72'
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={body} />
        </ClipPath>
      </Defs>
      {fraction > 0 && (
        <G clipPath={`url(#${clipId})`}>
          <Path
            d={`M0 ${level}q10 -3 20 0t20 0V72H0Z`}
            fill={color}
            opacity={0.45}
          />
        </G>
      )}
      <G
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap='round'
        strokeLinejoin='round'
      >
        <Path
          d={body}
          fill='none'
          strokeDasharray={isKnown ? undefined : [2.5, 4]}
        />
        <Path d={cap} fill={color} />
      </G>
    </Drawing>
  );
}
