import { router } from 'expo-router';
import { View } from 'react-native';

import { useCompactScreen } from '../../hooks/useCompactScreen';
import { useLargeText } from '../../hooks/useLargeText';
import { useProduct } from '../../hooks/useProducts';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme';
import { ProductImage } from '../products/ProductImage';
import {
  Button,
  Card,
  FormScreen,
  QueryView,
  Screen,
  Text,
  Touchable,
} from '../ui';
import { MatchRing } from '../visuals';
import { ComparisonRows } from './ComparisonRows';

export function Comparison({ product, otherProductId, onChangePress }) {
  const styles = useStyles(createStyles);
  const isLargeText = useLargeText();
  const isCompact = useCompactScreen();
  const otherQuery = useProduct(otherProductId);
  const products = [product, otherQuery.data];

  if (!otherQuery.data) {
    return (
      <Screen title='Compare' onBack={onChangePress}>
        <QueryView query={otherQuery} />
      </Screen>
    );
  }

  return (
    // With little room, a pinned heading would cover the rows.
    <FormScreen
      title='Compare'
      contentStyle={styles.content}
      stickyHeaderIndices={isLargeText || isCompact ? [] : [0]}
    >
      <View style={styles.pinned}>
        <Card style={styles.headings}>
          {products.map((column, columnIndex) => (
            <ColumnHeading key={columnIndex} product={column} />
          ))}
        </Card>
      </View>
      <ComparisonRows products={products} />
      <Button
        variant='secondary'
        icon='swap-horizontal'
        label='Change the second product'
        onPress={onChangePress}
      />
    </FormScreen>
  );
}

function ColumnHeading({ product }) {
  const styles = useStyles(createStyles);
  const { id, brand, name, match } = product;

  return (
    <Touchable
      role='link'
      onPress={() => router.push(`/products/${id}`)}
      style={styles.column}
    >
      <View style={styles.visuals}>
        <ProductImage product={product} size={64} />
        {match && (
          <MatchRing
            score={match.score}
            isLowerConfidence={match.isLowerConfidence}
          />
        )}
      </View>
      <Text variant='caption' numberOfLines={1}>
        {brand}
      </Text>
      <Text variant='label' numberOfLines={3}>
        {name}
      </Text>
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }) => ({
  content: { paddingTop: 0 },
  pinned: {
    paddingTop: spacing.cardGap,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surfacePage,
  },
  headings: { flexDirection: 'row', gap: spacing.lg, ...shadows.bar },
  column: { flex: 1 },
  visuals: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
});
