import { StyleSheet } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  inline: 6,
  sm: 8,
  compact: 10,
  md: 12,
  cardGap: 14,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = {
  tile: 8,
  input: 12,
  button: 14,
  card: 16,
  sheet: 28,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  control: 52,
  header: 48,
  tabBar: 62,
  barInset: 12,
};

export const { hairlineWidth } = StyleSheet;
