import { render, screen } from '@testing-library/react-native';

import {
  BottleGauge,
  CurlDrawing,
  MatchRing,
  SafetyMark,
} from '../../components/visuals';

test.each([
  [10, 'Safety 10 of 10, low concern'],
  [8, 'Safety 8 of 10, low concern'],
  [7, 'Safety 7 of 10, some concern'],
  [5, 'Safety 5 of 10, some concern'],
  [4, 'Safety 4 of 10, high concern'],
  [1, 'Safety 1 of 10, high concern'],
  [null, 'Not rated'],
])('the safety mark for %s reads "%s"', (score, expectedLabel) => {
  render(<SafetyMark score={score} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(expectedLabel);
});

test('the match ring announces lower confidence', () => {
  render(<MatchRing score={82} isLowerConfidence />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    '82% match, lower confidence'
  );
});

test('a curl drawing describes its pattern', () => {
  render(<CurlDrawing pattern='4B' />);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Curl pattern 4B: zigzags'
  );
});

test.each([
  [0, 'About 0% left'],
  [null, 'Amount left unknown'],
])('the bottle gauge for %s reads "%s"', (fraction, expectedLabel) => {
  render(<BottleGauge category='oil' fraction={fraction} />);

  expect(screen.getByRole('img')).toHaveAccessibleName(expectedLabel);
});
