import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, sizes, spacing } from '../../theme';
import { FloatingBar } from './FloatingBar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAXIMUM_BADGE_COUNT = 99;

/** Goes back, or to the start route when a link opened the screen directly. */
export function goBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function Header({ title, onBack, leading, actions }) {
  const styles = useStyles(createStyles);
  const [actionsWidth, setActionsWidth] = useState(0);

  return (
    <FloatingBar style={styles.header}>
      {/* Matching the width of the actions keeps the title centered. */}
      <View style={[styles.side, styles.leading, { flexBasis: actionsWidth }]}>
        {onBack ? (
          <HeaderButton icon='chevron-back' label='Back' onPress={onBack} />
        ) : (
          leading
        )}
      </View>
      <Text
        variant='barTitle'
        role='heading'
        align='center'
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      <View
        style={styles.side}
        onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </FloatingBar>
  );
}

export function HeaderButton({ icon, label, count = 0, ...props }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} size={22} color='contentPrimary' />
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant='micro' color='contentOnFill' allowFontScaling={false}>
            {count > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }) => ({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.header / 2,
  },
  side: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  leading: { flexShrink: 1 },
  title: { flex: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xxs,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.actionPrimary,
  },
});
