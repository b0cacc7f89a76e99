import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangeJourneyStatus } from '../../hooks/useJourney';
import { spacing } from '../../theme';
import { Button, Dialog, showErrorToast } from '../ui';
import { StartJourneyButton } from './StartJourneyButton';

export function JourneyControls({ journey: { status, dayCount } }) {
  const statusMutation = useChangeJourneyStatus();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const isPaused = status === 'paused';
  const isBusy = statusMutation.isPending;

  function changeStatus(nextStatus) {
    statusMutation.mutate(nextStatus, {
      onError: showErrorToast,
      onSettled: () => setIsConfirmingEnd(false),
    });
  }

  if (status === 'completed') {
    return <StartJourneyButton label='Start a new Journey' />;
  }

  return (
    <View style={styles.controls}>
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        size='small'
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        isBusy={isBusy && !isConfirmingEnd}
        onPress={() => changeStatus(isPaused ? 'active' : 'paused')}
      />
      <Button
        variant='secondary'
        size='small'
        icon='flag-outline'
        label='End Journey'
        disabled={isBusy}
        onPress={() => setIsConfirmingEnd(true)}
      />
      <Dialog
        isVisible={isConfirmingEnd}
        title='End your Journey?'
        message={`It ends on day ${dayCount} and can't be resumed. You keep your check-ins.`}
        confirmLabel='End it'
        cancelLabel='Keep going'
        isDestructive
        isBusy={isBusy}
        onConfirm={() => changeStatus('completed')}
        onCancel={() => setIsConfirmingEnd(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
