import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { hairlineWidth, radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import {
  CONFIDENCE_LABELS,
  describeForecastBasis,
} from '../../utils/shelfText';
import { Stepper, Text } from '../ui';
import { BottleGauge } from '../visuals';

export const PERCENT_STEP = 10;

function roundToStep(percent) {
  return Math.max(Math.round(percent / PERCENT_STEP), 1) * PERCENT_STEP;
}

function describeForecast({ forecast, expectedEmptyAt }) {
  const label = CONFIDENCE_LABELS[forecast.confidence];
  const emptyDate = formatDate(expectedEmptyAt);
  return `${label}: empty around ${emptyDate}. ${describeForecastBasis(forecast)}`;
}

/** Edits the form's `remainingPercent`, which is null until it is corrected. */
export function RemainingAmountField({ control, item }) {
  const styles = useStyles(createStyles);
  const { field } = useController({ control, name: 'remainingPercent' });
  const percent =
    field.value ?? roundToStep(item.forecast?.remainingPercent ?? 100);

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <BottleGauge
          category={item.product.category}
          fraction={percent / 100}
        />
        <View style={styles.control}>
          <Text variant='label'>How much is left?</Text>
          <Stepper
            label='amount left'
            value={percent}
            minimum={PERCENT_STEP}
            maximum={100}
            step={PERCENT_STEP}
            unit='%'
            onChange={field.onChange}
          />
        </View>
      </View>
      <Text variant='caption'>
        {item.forecast && field.value === null
          ? describeForecast(item)
          : "We'll work out a new estimate when you save."}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  panel: {
    gap: spacing.compact,
    padding: spacing.cardGap,
    borderRadius: radii.button,
    borderWidth: hairlineWidth,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfacePage,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  control: { flex: 1, gap: spacing.inline },
});
