import { G, Path, Rect, Text } from 'react-native-svg';

import { typography } from '../../../theme';

// Line drawings of about 20 units, centered on the origin.
export const MOTIFS = [
  'M0 10V-4M0 -3C-4 -6 -3 -9 0 -11C3 -9 4 -6 0 -3M0 3C-5 3 -8 0 -8 -4C-3 -4 0 -1 0 3C5 3 8 0 8 -4C3 -4 0 -1 0 3',
  'M0 -10C3 -5 7 -1 7 3A7 7 0 0 1 -7 3C-7 -1 -3 -5 0 -10ZM-3.5 3A3.5 3.5 0 0 0 0 6.5',
  'M-10 -5q2.5 -4 5 0t5 0t5 0t5 0M-10 0q2.5 -4 5 0t5 0t5 0t5 0M-10 5q2.5 -4 5 0t5 0t5 0t5 0',
  'M-11 6H11M-6 6A6 6 0 0 1 6 6M0 -3V-8M-6 -1L-9 -5M6 -1L9 -5',
  'M0 0a2 2 0 0 1 4 0a4 4 0 0 1 -8 0a6 6 0 0 1 12 0a8.5 8.5 0 0 1 -17 0',
  'M0 8C-5 3 -4 -4 0 -9C4 -4 5 3 0 8C-7 8 -11 3 -11 -3C-8 -3 -5 -2 -3.5 0M0 8C7 8 11 3 11 -3C8 -3 5 -2 3.5 0',
  'M-9 8V0A9 9 0 0 1 9 0V8M-5 8V0A5 5 0 0 1 5 0V8M-1 8V1A1 1 0 0 1 1 1V8',
];

export const LABEL_STYLES = ['paper', 'arch', 'printed', 'framed'];

const MAXIMUM_FONT_SIZE = 13;
const GLYPH_WIDTH_RATIO = 0.54;
const MAXIMUM_WORDMARK_LENGTH = 11;

export function PackagingLabel({
  area: { width, top, height },
  labelStyle,
  motif,
  wordmark = '',
  paperColor,
  inkOnPaperColor,
  inkOnBodyColor,
}) {
  const left = 100 - width / 2;
  const hasPaper = labelStyle === 'paper' || labelStyle === 'arch';
  const inkColor = hasPaper ? inkOnPaperColor : inkOnBodyColor;
  const archRadius = labelStyle === 'arch' ? Math.min(width, height) / 2 : 2.5;
  const text = wordmark.slice(0, MAXIMUM_WORDMARK_LENGTH);
  const fontSize = Math.min(
    MAXIMUM_FONT_SIZE,
    (width - 6) / (text.length * GLYPH_WIDTH_RATIO)
  );
  const baseline = top + height * 0.66;

  return (
    <G>
      {hasPaper && (
        <Path
          d={`M${left} ${top + height}V${top + archRadius}a${archRadius} ${archRadius} 0 0 1 ${archRadius} ${-archRadius}h${width - 2 * archRadius}a${archRadius} ${archRadius} 0 0 1 ${archRadius} ${archRadius}V${top + height}Z`}
          fill={paperColor}
        />
      )}
      {labelStyle === 'framed' && (
        <Rect
          x={left}
          y={top}
          width={width}
          height={height}
          rx={2}
          fill='none'
          stroke={inkColor}
          strokeWidth={0.7}
        />
      )}
      <G
        fill='none'
        stroke={inkColor}
        strokeLinecap='round'
        strokeLinejoin='round'
      >
        <Path
          d={motif}
          strokeWidth={1.2}
          transform={`translate(100 ${top + height * 0.3}) scale(${Math.min(1, height / 68)})`}
        />
        <Path
          d={`M89 ${baseline + height * 0.12}h22M93.5 ${baseline + height * 0.12 + 4}h13`}
          strokeWidth={1.1}
          opacity={0.45}
        />
      </G>
      <Text
        x={100}
        y={baseline}
        textAnchor='middle'
        fontFamily={typography.heading.fontFamily}
        fontSize={fontSize}
        fill={inkColor}
      >
        {text}
      </Text>
    </G>
  );
}
