import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { formatList } from '../../utils/formatText';
import {
  describeJourneyDeduction,
  findLowestRatedEntry,
  listIngredientNames,
} from '../../utils/labelAnalysis';
import { formatProductPrice, isSoldOut } from '../../utils/productText';
import { getSafetyBand } from '../../utils/safetyBands';
import { JourneyBadge } from '../analysis/JourneyBadge';
import { MatchAccessButton } from '../analysis/MatchAccessButton';
import { Card, Text } from '../ui';
import { SafetyMark } from '../visuals';

function listWarnings({ ingredients, isFullyRecognized }) {
  const bannedNames = listIngredientNames(
    ingredients,
    entry => entry.bannedInEu
  );
  const excludedNames = listIngredientNames(
    ingredients,
    entry => entry.isExcluded
  );
  return [
    bannedNames.length > 0 && `Banned in the EU: ${formatList(bannedNames)}`,
    excludedNames.length > 0 && `You exclude: ${formatList(excludedNames)}`,
    !isFullyRecognized && 'Could not be fully checked',
  ].filter(Boolean);
}

const listPositiveReasons = ({ match }) =>
  match?.positiveReasons.map(({ text }) => text) ?? [];

function listNegativeReasons(product) {
  const { negativeReasons = [], journeyDeductionPoints = 0 } =
    product.match ?? {};
  const reasons = negativeReasons.map(({ text }) => text);
  return journeyDeductionPoints > 0
    ? [...reasons, describeJourneyDeduction(product)]
    : reasons;
}

export function ComparisonRows({ products }) {
  const hasMatch = products.some(product => product.match);
  const hasWarnings = products.some(
    product => listWarnings(product).length > 0
  );

  return (
    <>
      {hasWarnings && (
        <ComparisonRow
          title='Watch out'
          color='statusCritical'
          products={products}
        >
          {product => <Sentences sentences={listWarnings(product)} />}
        </ComparisonRow>
      )}
      {hasMatch ? (
        <>
          <ComparisonRow
            title='In its favour'
            color='statusPositive'
            products={products}
          >
            {product => <Sentences sentences={listPositiveReasons(product)} />}
          </ComparisonRow>
          <ComparisonRow
            title='Against it'
            color='statusCaution'
            products={products}
          >
            {product => <Sentences sentences={listNegativeReasons(product)} />}
          </ComparisonRow>
        </>
      ) : (
        <MatchAccessButton />
      )}
      <ComparisonRow title='Lowest safety score' products={products}>
        {product => (
          <LowestScore entry={findLowestRatedEntry(product.ingredients)} />
        )}
      </ComparisonRow>
      <ComparisonRow title='Natural Hair Journey' products={products}>
        {product => <JourneyBadge analysis={product} />}
      </ComparisonRow>
      <ComparisonRow title='Price' products={products}>
        {product => <Price product={product} />}
      </ComparisonRow>
    </>
  );
}

function ComparisonRow({ title, color, products, children: renderCell }) {
  return (
    <Card>
      <Text variant='overline' role='heading' color={color}>
        {title}
      </Text>
      <View style={styles.columns}>
        {products.map((product, columnIndex) => (
          <View
            key={columnIndex}
            accessible
            accessibilityHint={product.name}
            style={styles.cell}
          >
            {renderCell(product)}
          </View>
        ))}
      </View>
    </Card>
  );
}

function Sentences({ sentences }) {
  if (sentences.length === 0)
    return <Text variant='caption'>Nothing to note</Text>;

  return sentences.map(sentence => (
    <Text key={sentence} variant='caption' color='contentSecondary'>
      {sentence}
    </Text>
  ));
}

function LowestScore({ entry }) {
  const band = getSafetyBand(entry?.safetyScore);

  return (
    <>
      <View style={styles.score}>
        <SafetyMark score={entry?.safetyScore} />
        <Text variant='label' color={band.textColor} style={styles.cell}>
          {band.label}
        </Text>
      </View>
      {entry && <Text variant='caption'>{entry.displayName}</Text>}
    </>
  );
}

function Price({ product }) {
  return (
    <View>
      <Text variant='bodyStrong'>{formatProductPrice(product)}</Text>
      {product.packSizeMl ? (
        <Text variant='caption'>{`${product.packSizeMl} ml`}</Text>
      ) : null}
      {isSoldOut(product) && (
        <Text variant='caption' color='statusCaution'>
          Out of stock
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  cell: { flex: 1, gap: spacing.compact },
  score: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
