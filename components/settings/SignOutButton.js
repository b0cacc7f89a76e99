import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAuth } from '../../contexts/AuthContext';
import { Button, Dialog } from '../ui';

export function SignOutButton() {
  const { signOut } = useAuth();
  const { isPending, mutate } = useMutation({ mutationFn: signOut });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant='secondary'
        icon='log-out-outline'
        label='Sign out'
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isVisible={isConfirming}
        title='Sign out?'
        message='We remove your data from this phone. It stays safe in your account.'
        confirmLabel='Yes, sign out'
        cancelLabel='Stay signed in'
        isBusy={isPending}
        onConfirm={() => mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
