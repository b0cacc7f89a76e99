import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playSuccessHaptic } from '../../utils/haptics';
import { EmptyState, goBack, Screen } from '../ui';
import { FeedbackForm } from './FeedbackForm';

const CONFIRMATION = 'Your feedback is with our editors.';

export function FeedbackScreen() {
  const [isSent, setIsSent] = useState(false);

  function handleSent() {
    setIsSent(true);
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(CONFIRMATION);
  }

  if (!isSent) {
    return <FeedbackForm onSent={handleSent} />;
  }
  return (
    <Screen title='Feedback'>
      <EmptyState
        illustration='feedback'
        title='Thanks'
        message={CONFIRMATION}
        actionLabel='Done'
        onActionPress={() => goBack()}
      />
    </Screen>
  );
}
