import { useStartJourney } from '../../hooks/useJourney';
import { playSuccessHaptic } from '../../utils/haptics';
import { Button, showErrorToast } from '../ui';

export function StartJourneyButton({ label }) {
  const startJourney = useStartJourney();

  function handlePress() {
    startJourney.mutate(undefined, {
      onSuccess: playSuccessHaptic,
      onError: showErrorToast,
    });
  }

  return (
    <Button
      label={label}
      isBusy={startJourney.isPending}
      onPress={handlePress}
    />
  );
}
