import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { hasRecognizedEntry } from '../../utils/labelAnalysis';
import { AnalysisFootnote } from '../analysis/AnalysisFootnote';
import { IngredientList } from '../analysis/IngredientList';
import { LabelWarnings } from '../analysis/LabelWarnings';
import { MatchCard } from '../analysis/MatchCard';
import {
  Button,
  Card,
  FadeIn,
  Notice,
  QueryView,
  SkeletonList,
  Text,
} from '../ui';

export function LabelResult({ text, query, onEditPress, onNewLabelPress }) {
  return (
    <>
      <Card>
        <Text variant='caption' numberOfLines={2}>
          {text}
        </Text>
        <View style={styles.actions}>
          <Button
            variant='secondary'
            size='small'
            label='Edit'
            onPress={onEditPress}
            style={styles.action}
          />
          <Button
            variant='secondary'
            size='small'
            label='Check another'
            onPress={onNewLabelPress}
            style={styles.action}
          />
        </View>
      </Card>
      <QueryView
        query={query}
        skeleton={<SkeletonList count={2} height={200} />}
      >
        {analysis => <Verdict analysis={analysis} />}
      </QueryView>
    </>
  );
}

function Verdict({ analysis }) {
  return (
    <FadeIn style={styles.verdict}>
      {hasRecognizedEntry(analysis.ingredients) ? (
        <LabelWarnings analysis={analysis} />
      ) : (
        <Notice
          tone='caution'
          title='We found no ingredients that we know'
          message='Look for the list that starts with “Ingredients”, usually on the back of the pack.'
        />
      )}
      <MatchCard analysis={analysis} />
      <IngredientList analysis={analysis} />
      <AnalysisFootnote />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  verdict: { gap: spacing.cardGap },
});
