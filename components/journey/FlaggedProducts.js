import { router } from 'expo-router';
import { View } from 'react-native';

import { useShelf } from '../../hooks/useShelf';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/formatMoney';
import { openShelf } from '../../utils/navigation';
import { ProductMatchRow } from '../products/ProductMatchRow';
import { ProductRow } from '../products/ProductRow';
import { Badge, Card, Icon, Notice, Section, Text } from '../ui';

export function FlaggedProducts({ flaggedProducts }) {
  return (
    <Section
      title='On your shelf'
      description='Products in use, checked against the list below.'
    >
      {flaggedProducts.map(flagged => (
        <FlaggedProductCard key={flagged.product.id} {...flagged} />
      ))}
      {flaggedProducts.length === 0 && <UnflaggedShelfNotice />}
    </Section>
  );
}

function UnflaggedShelfNotice() {
  const { data: shelf } = useShelf();
  const items = shelf?.items.filter(item => item.status === 'in_use') ?? [];
  const isFullyChecked = items.every(item => item.product.isFullyRecognized);

  if (items.length === 0) {
    return (
      <Notice
        message='Add the products that you own, and we will flag any to avoid.'
        actionLabel='Open your shelf'
        onActionPress={openShelf}
      />
    );
  }
  return (
    <Notice
      tone={isFullyChecked ? 'positive' : 'neutral'}
      title='Nothing flagged'
      message={
        isFullyChecked
          ? 'Everything that you use fits your Journey.'
          : "We found nothing to avoid, but some labels have ingredients that we don't recognise."
      }
    />
  );
}

function FlaggedProductCard({ product, avoidedIngredients, replacement }) {
  const styles = useStyles(createStyles);
  const names = avoidedIngredients.map(each => each.displayName).join(', ');

  return (
    <Card style={styles.card}>
      <View style={[styles.part, styles.flagged]}>
        <ProductRow product={product} imageSize={52} />
        <View style={styles.warning}>
          <Icon name='warning' size={16} color='statusCritical' />
          <Text variant='label' color='statusCritical' style={styles.names}>
            {`Contains ${names}`}
          </Text>
        </View>
      </View>
      <View style={styles.part}>
        <Replacement
          product={replacement}
          hasProfile={Boolean(product.match)}
        />
      </View>
    </Card>
  );
}

function Replacement({ product, hasProfile }) {
  if (product) {
    return (
      <>
        <Badge tone='positive' icon='leaf' label='Journey-approved swap' />
        <ProductMatchRow
          product={product}
          subtitle={formatMoney(product.priceMinor, product.currency)}
        />
      </>
    );
  }
  if (hasProfile) {
    return (
      <Text variant='caption'>
        Our shop has no Journey-approved swap for you right now.
      </Text>
    );
  }
  return (
    <Notice
      message='With a hair profile, we can suggest the best swap.'
      actionLabel='Scan my hair'
      onActionPress={() => router.push('/scan')}
    />
  );
}

const createStyles = ({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  part: { gap: spacing.compact, padding: spacing.cardGap },
  flagged: { backgroundColor: colors.tintCritical },
  warning: { flexDirection: 'row', gap: spacing.sm },
  names: { flex: 1 },
});
