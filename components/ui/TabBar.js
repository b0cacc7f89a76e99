import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { useBarBottomOffset } from '../../hooks/useBarBottomOffset';
import { sizes, spacing } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { FloatingBar } from './FloatingBar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TabScreenContext = createContext(false);

/** Tells the screens inside it to keep their content clear of the tab bar. */
export function TabScreenProvider({ children }) {
  return (
    <TabScreenContext.Provider value>{children}</TabScreenContext.Provider>
  );
}

export function useIsTabScreen() {
  return useContext(TabScreenContext);
}

/** Builds a `tabBarIcon` option from the name of a filled Ionicons glyph. */
export function createTabIcon(name) {
  return function TabIcon({ focused }) {
    return (
      <Icon
        name={focused ? name : `${name}-outline`}
        size={22}
        color={focused ? 'contentAccent' : 'contentTertiary'}
      />
    );
  };
}

export function TabBar({ state, descriptors, navigation }) {
  const bottom = useBarBottomOffset();

  function openTab(route, isFocused) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (isFocused || event.defaultPrevented) return;
    playSelectionHaptic();
    navigation.navigate(route.name, route.params);
  }

  return (
    <FloatingBar role='tablist' style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon } = descriptors[route.key].options;
        const isFocused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role='tab'
            aria-label={title}
            aria-selected={isFocused}
            onPress={() => openTab(route, isFocused)}
            style={styles.tab}
          >
            {tabBarIcon({ focused: isFocused })}
            <Text
              variant='micro'
              color={isFocused ? 'contentAccent' : 'contentTertiary'}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderRadius: sizes.tabBar / 2,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  label: { fontWeight: '500' },
});
