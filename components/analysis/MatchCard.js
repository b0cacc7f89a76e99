import { StyleSheet, View } from 'react-native';

import { useAuth } from '../../contexts/AuthContext';
import { useCompactScreen } from '../../hooks/useCompactScreen';
import { spacing } from '../../theme';
import {
  describeMatchLevel,
  hasRecognizedEntry,
} from '../../utils/labelAnalysis';
import { Card, Divider, Icon, Text } from '../ui';
import { MatchRing, ProgressRing } from '../visuals';
import { JourneyBadge } from './JourneyBadge';
import { LowerConfidenceNotice } from './LowerConfidenceNotice';
import { MatchAccessButton } from './MatchAccessButton';
import { MatchReasons } from './MatchReasons';

/** The verdict on a product or a pasted label; `analysis` is either reply. */
export function MatchCard({ analysis }) {
  const { match } = analysis;
  const isCompact = useCompactScreen();

  if (!match) return <MatchInvitation analysis={analysis} />;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <MatchRing
          size={isCompact ? 'medium' : 'large'}
          score={match.score}
          isLowerConfidence={match.isLowerConfidence}
        />
        <View style={styles.titles}>
          <Text variant='overline'>For your hair</Text>
          <Text variant='title' role='heading'>
            {describeMatchLevel(match.score)}
          </Text>
          <JourneyBadge analysis={analysis} />
        </View>
      </View>
      <Divider />
      <MatchReasons analysis={analysis} />
      {match.isLowerConfidence && <LowerConfidenceNotice analysis={analysis} />}
    </Card>
  );
}

function MatchInvitation({ analysis }) {
  const { isSignedIn } = useAuth();

  if (!hasRecognizedEntry(analysis.ingredients)) return null;

  return (
    <Card>
      <View style={styles.summary}>
        <ProgressRing value={0} size={72} strokeWidth={6} isTrackDashed>
          <Icon
            name={isSignedIn ? 'scan-outline' : 'lock-closed-outline'}
            size={24}
            color='contentAccent'
          />
        </ProgressRing>
        <View style={styles.titles}>
          <Text variant='heading' role='heading'>
            Does it suit your hair?
          </Text>
          <JourneyBadge analysis={analysis} />
        </View>
      </View>
      <MatchAccessButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
  },
  titles: { flexGrow: 1, flexBasis: 150, gap: spacing.inline },
});
