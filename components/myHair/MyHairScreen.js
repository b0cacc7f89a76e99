import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { useAuth } from '../../contexts/AuthContext';
import { ProfileSegment } from '../hairProfile/ProfileSegment';
import { TabHeaderActions } from '../navigation/TabHeaderActions';
import { RoutineSegment } from '../routine/RoutineSegment';
import { ShelfSegment } from '../shelf/ShelfSegment';
import { Screen, SegmentedControl, SignInPrompt } from '../ui';

const TITLE = 'My Hair';
const SEGMENTS = [
  { value: 'profile', label: 'Profile', Content: ProfileSegment },
  { value: 'routine', label: 'Routine', Content: RoutineSegment },
  { value: 'shelf', label: 'Shelf', Content: ShelfSegment },
];

export function MyHairScreen() {
  const { segment } = useLocalSearchParams();
  const { isSignedIn } = useAuth();
  const queryClient = useQueryClient();
  const { value, Content } =
    SEGMENTS.find(option => option.value === segment) ?? SEGMENTS[0];

  if (!isSignedIn) {
    return (
      <Screen title={TITLE} headerActions={<TabHeaderActions />}>
        <SignInPrompt
          illustration='profile'
          title='Get to know your hair'
          message='Sign in for your hair profile, a routine that fits it and a shelf of what you own.'
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      headerActions={<TabHeaderActions />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <SegmentedControl
        options={SEGMENTS}
        value={value}
        onChange={newValue => router.setParams({ segment: newValue })}
      />
      <Content />
    </Screen>
  );
}
