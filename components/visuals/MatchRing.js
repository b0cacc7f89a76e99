import { Text } from '../ui/Text';
import { ProgressRing } from './ProgressRing';

const RING_SIZES = {
  small: { size: 44, strokeWidth: 4, fontSize: 11.5, unitFontSize: 11 },
  medium: { size: 72, strokeWidth: 6, fontSize: 21, unitFontSize: 12 },
  large: { size: 120, strokeWidth: 8, fontSize: 36, unitFontSize: 17 },
};

export function describeMatch({ score, isLowerConfidence }) {
  return `${score}% match${isLowerConfidence ? ', lower confidence' : ''}`;
}

export function MatchRing({ score, size = 'small', isLowerConfidence }) {
  const { fontSize, unitFontSize, ...ring } = RING_SIZES[size];

  return (
    <ProgressRing
      {...ring}
      value={score / 100}
      isTrackDashed={isLowerConfidence}
      label={describeMatch({ score, isLowerConfidence })}
    >
      <Text
        variant='score'
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2, letterSpacing: -0.5 }}
      >
        {score}
        <Text
          variant='micro'
          allowFontScaling={false}
          style={{ fontSize: unitFontSize, lineHeight: fontSize * 1.2 }}
        >
          %
        </Text>
      </Text>
    </ProgressRing>
  );
}
