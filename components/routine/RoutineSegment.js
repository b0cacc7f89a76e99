import { router } from 'expo-router';
import { View } from 'react-native';

import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRoutine } from '../../hooks/useRoutine';
import { ReviewNote } from '../reviews/ReviewNote';
import { EmptyState, PageHeading, QueryView, SkeletonList } from '../ui';
import { RoutineStep } from './RoutineStep';

export function RoutineSegment() {
  const routineQuery = useRoutine();
  useRefetchOnFocus(routineQuery);

  return (
    <QueryView
      query={routineQuery}
      skeleton={<SkeletonList count={3} height={180} />}
    >
      {({ hasProfile, steps }) =>
        hasProfile ? <RoutineSteps steps={steps} /> : <ScanPrompt />
      }
    </QueryView>
  );
}

function RoutineSteps({ steps }) {
  const unreviewedCount = steps.filter(
    step => step.reviews.length === 0
  ).length;

  return (
    <>
      <PageHeading
        title='Your wash day'
        description='Made for your hair, from your shelf first.'
      />
      <View>
        {steps.map((step, index) => (
          <RoutineStep
            key={step.step}
            step={step}
            number={index + 1}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
      {unreviewedCount > 0 && (
        <ReviewNote
          subject={
            unreviewedCount === steps.length
              ? undefined
              : 'Steps that name no reviewer'
          }
        />
      )}
    </>
  );
}

function ScanPrompt() {
  return (
    <EmptyState
      illustration='routine'
      title='A routine for your hair'
      message='Scan your hair and we will plan your wash day, step by step.'
      actionLabel='Scan my hair'
      onActionPress={() => router.push('/scan')}
    />
  );
}
