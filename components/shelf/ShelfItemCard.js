import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { CONFIDENCE_LABELS, describeItemStatus } from '../../utils/shelfText';
import { ProductRow } from '../products/ProductRow';
import { Button, Card, Divider, Icon, Text, Touchable } from '../ui';
import { ProductWarnings } from './ProductWarnings';
import { PERCENT_STEP } from './RemainingAmountField';
import { ShelfGauge } from './ShelfGauge';

/** `onEdit` takes the values with which the edit sheet should open. */
export function ShelfItemCard({ item, onEdit }) {
  const { product, forecast } = item;
  const isInUse = item.status === 'in_use';

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint='Edits this item'
        onPress={() => onEdit()}
        style={styles.summary}
      >
        <ProductRow
          product={product}
          imageSize={56}
          trailing={
            isInUse ? (
              <ShelfGauge item={item} />
            ) : (
              <Icon name='chevron-forward' size={17} color='contentTertiary' />
            )
          }
          onPress={null}
        >
          <View style={styles.status}>
            <Text variant='caption' color={getStatusColor(forecast)}>
              {describeItemStatus(item)}
            </Text>
            {forecast && !forecast.isOverdue && (
              <Text variant='caption'>
                {CONFIDENCE_LABELS[forecast.confidence]}
              </Text>
            )}
          </View>
        </ProductRow>
        {isInUse && <ProductWarnings product={product} />}
      </Touchable>
      {forecast?.isOverdue && <OverduePrompt onEdit={onEdit} />}
    </Card>
  );
}

function getStatusColor(forecast) {
  if (!forecast) return 'contentTertiary';
  return forecast.isRunningLow ? 'statusCaution' : 'contentAccent';
}

function OverduePrompt({ onEdit }) {
  return (
    <>
      <Divider />
      <View style={styles.prompt}>
        <Text variant='label' style={styles.question}>
          Is it finished?
        </Text>
        <View style={styles.answers}>
          <Button
            variant='secondary'
            size='small'
            label='Not yet'
            onPress={() => onEdit({ remainingPercent: PERCENT_STEP })}
          />
          <Button
            variant='secondary'
            size='small'
            label='Yes, used up'
            onPress={() => onEdit({ status: 'used_up' })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: spacing.lg },
  summary: { gap: spacing.inline },
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  question: { flexGrow: 1 },
  answers: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});
