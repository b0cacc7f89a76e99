import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';

/** A row of cards that scrolls from edge to edge of a padded page. */
export function Carousel(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.carousel}
      contentContainerStyle={styles.cards}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
