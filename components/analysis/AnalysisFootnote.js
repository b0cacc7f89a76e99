import { Text } from '../ui';

export function AnalysisFootnote() {
  return (
    <Text variant='caption'>
      {
        "Matches come from the ingredients and your hair alone, never from price, brand or ads. Scores and rules are not yet reviewed by a trichologist, unless an ingredient's page names one."
      }
    </Text>
  );
}
