import { useDeleteAccount } from '../../hooks/usePrivacy';
import { Button, Notice, Sheet } from '../ui';
import { FactList } from './FactList';

const CONSEQUENCES = [
  {
    icon: 'trash-outline',
    tone: 'critical',
    title: "This can't be undone",
    text: 'We erase your account, photos, scans, hair profile, Journey, shelf, exclusions, cart, addresses and feedback. We start at once and finish within 30 days.',
  },
  {
    icon: 'receipt-outline',
    tone: 'neutral',
    title: 'Orders lose your name',
    text: "We keep them, anonymised, as long as the law requires. Unpaid ones are cancelled. A paid one keeps its address until delivery, for 30 days at most, but you can't follow it here.",
  },
  {
    icon: 'log-out-outline',
    tone: 'neutral',
    title: "You're signed out everywhere",
    text: 'The same email can start a new, empty account.',
  },
];

export function DeletionSheet({ onClose }) {
  const { error, isPending, mutate } = useDeleteAccount();

  function handleClose() {
    if (!isPending) onClose();
  }

  return (
    <Sheet
      isVisible
      title='Delete your data?'
      onClose={handleClose}
      footer={
        <>
          {error && <Notice tone='critical' message={error.message} />}
          {/* First, so that a double tap on the row beneath keeps the account. */}
          <Button
            variant='secondary'
            label='Keep my account'
            disabled={isPending}
            onPress={onClose}
          />
          <Button
            variant='destructive'
            label='Delete for good'
            isBusy={isPending}
            onPress={() => mutate()}
          />
        </>
      }
    >
      <FactList facts={CONSEQUENCES} />
    </Sheet>
  );
}
