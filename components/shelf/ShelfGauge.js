import { BottleGauge } from '../visuals';

export function ShelfGauge({ item: { product, forecast } }) {
  return (
    <BottleGauge
      category={product.category}
      fraction={forecast ? forecast.remainingPercent / 100 : null}
      tone={forecast?.isRunningLow ? 'caution' : 'accent'}
    />
  );
}
