import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { formatMoney } from '../../utils/formatMoney';
import { describeFinishFirst, describeItemStatus } from '../../utils/shelfText';
import { ProductMatchRow } from '../products/ProductMatchRow';
import { ProductWarnings } from '../shelf/ProductWarnings';
import { Badge, Card, Notice, Text } from '../ui';

export function StepProduct({ step: { owned, finishFirst, recommended } }) {
  if (owned) {
    return (
      <Card style={styles.card}>
        <Badge tone='positive' icon='checkmark' label='From your shelf' />
        <ProductMatchRow
          product={owned.product}
          subtitle={describeItemStatus(owned)}
        />
      </Card>
    );
  }
  if (finishFirst) return <FinishFirstProduct item={finishFirst} />;
  if (recommended) {
    return (
      <Card style={styles.card}>
        <Badge tone='accent' icon='sparkles' label='Best match to add' />
        <ProductMatchRow
          product={recommended}
          subtitle={formatMoney(recommended.priceMinor, recommended.currency)}
        />
      </Card>
    );
  }
  return <Notice message='Nothing in our shop suits this step right now.' />;
}

function FinishFirstProduct({ item }) {
  const { product } = item;

  return (
    <Card style={styles.card}>
      <Text variant='label'>{describeFinishFirst([item])}</Text>
      <ProductMatchRow product={product} subtitle={describeItemStatus(item)} />
      <ProductWarnings product={product} />
      {product.isJourneyActive && product.journeyAvoidCount > 0 && (
        <Notice
          message='Would you rather switch now?'
          actionLabel='See a replacement'
          onActionPress={() => router.navigate('/journey')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.compact,
    marginVertical: spacing.xxs,
    padding: spacing.md,
  },
});
