import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { Avatar, AVATAR_SIZE } from '../account/Avatar';
import { Button, Notice, Skeleton, SkeletonGroup, Text } from '../ui';

export function GuestHeader() {
  return (
    <View style={styles.header}>
      <Avatar />
      <Text variant='title' role='heading' align='center'>
        Make it yours
      </Text>
      <Text variant='detail' align='center'>
        Sign in to scan your hair, see your matches and shop.
      </Text>
      <Button
        label='Sign in'
        onPress={() => router.push('/sign-in')}
        style={styles.signIn}
      />
    </View>
  );
}

/** Fails in place, so that the rest of Settings works without the account. */
export function AccountHeader({ accountQuery }) {
  const { data: account, error, isPaused, isFetching, refetch } = accountQuery;

  if (account) {
    return (
      <View style={styles.header}>
        <Avatar name={account.displayName ?? account.email} />
        <Text variant='title' role='heading' align='center' style={styles.text}>
          {account.displayName ?? 'Your account'}
        </Text>
        <Text
          variant='detail'
          color='contentTertiary'
          align='center'
          style={styles.text}
        >
          {account.email}
        </Text>
      </View>
    );
  }
  if (isPaused) {
    return (
      <Notice
        icon='cloud-offline-outline'
        message='Your details will load as soon as you are back online.'
      />
    );
  }
  if (error && !isFetching) {
    return (
      <Notice
        tone='critical'
        title="Your details didn't load"
        message={error.message}
        actionLabel='Retry'
        onActionPress={() => refetch()}
      />
    );
  }
  return (
    <SkeletonGroup style={styles.header}>
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.round} />
      <Skeleton width={140} height={32} />
      <Skeleton width={200} height={20} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.inline,
    paddingVertical: spacing.sm,
  },
  text: { alignSelf: 'stretch' },
  signIn: { minWidth: 200, marginTop: spacing.sm },
});
