import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useStyles } from '../../hooks/useStyles';
import { radii, sizes } from '../../theme';
import { Touchable } from '../ui';
import { CurlsArt, JourneyArt, MatchArt } from './IntroArt';
import { IntroCard } from './IntroCard';

const CARDS = [
  {
    Art: CurlsArt,
    overline: 'Hair scan',
    title: 'Get to know your hair',
    description:
      'A quick photo and three simple tests show what your hair is like and what it needs.',
  },
  {
    Art: MatchArt,
    overline: 'Your matches',
    title: 'Find what suits it',
    description:
      'Products are scored on their ingredients. No brand can pay to rank higher.',
  },
  {
    Art: JourneyArt,
    overline: 'Natural Hair Journey',
    title: 'Let it be itself',
    description:
      'Take a ninety-day break from drying ingredients, and see what changes.',
  },
];

export function IntroCarousel() {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const [activeIndex, setActiveIndex] = useState(0);

  function showCard(index) {
    scrollRef.current.scrollTo({
      x: index * width,
      animated: !isMotionReduced,
    });
  }

  function handleScroll({ nativeEvent }) {
    setActiveIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollRef}
        testID='intro-cards'
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        {CARDS.map(card => (
          <IntroCard key={card.title} width={width} {...card} />
        ))}
      </ScrollView>
      <View role='tablist' style={styles.dots}>
        {CARDS.map(({ title }, index) => (
          <Touchable
            key={title}
            role='tab'
            aria-label={`Page ${index + 1} of ${CARDS.length}`}
            aria-selected={index === activeIndex}
            onPress={() => showCard(index)}
            style={styles.dotTarget}
          >
            <View
              style={[styles.dot, index === activeIndex && styles.activeDot]}
            />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  carousel: { flex: 1 },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dotTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.borderControl,
  },
  activeDot: { width: 26, backgroundColor: colors.actionPrimary },
});
