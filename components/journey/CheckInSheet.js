import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useDeleteCheckIn, useSaveCheckIn } from '../../hooks/useJourney';
import { isPhotoRejected, useUploadPhoto } from '../../hooks/useUploadPhoto';
import { playSuccessHaptic } from '../../utils/haptics';
import { FormSheet } from '../forms/FormSheet';
import { RemoveButton } from '../forms/RemoveButton';
import { FormTextField, ProgressBar, showToast } from '../ui';
import { CheckInPhotoField } from './CheckInPhotoField';

const MAX_NOTE_LENGTH = 1000;

const NOTE_RULES = {
  validate: (note, { photo }) =>
    Boolean(note.trim() || photo) || 'Write a note or add a photo.',
};

function describeFailure(error) {
  const advice = isPhotoRejected(error)
    ? 'Remove it and try another photo. Your note is still here.'
    : 'Everything you entered is still here.';
  return { message: `${error.message} ${advice}` };
}

/** Edits `checkIn`, or creates a check-in without it. */
export function CheckInSheet({ checkIn, onClose }) {
  const [checkInId] = useState(() => checkIn?.id ?? randomUUID());
  const upload = useUploadPhoto('check_in');
  const saveCheckIn = useSaveCheckIn(checkInId);
  const deleteCheckIn = useDeleteCheckIn(checkInId);
  const { control, clearErrors, formState, handleSubmit } = useForm({
    defaultValues: { note: checkIn?.note ?? '', photo: checkIn?.photo ?? null },
  });
  const { field: photoField } = useController({ control, name: 'photo' });

  /** Keeps the upload's URL, so that a retry does not send the photo again. */
  async function getPhotoUrl(photo) {
    if (!photo || photo.url) return photo?.url ?? null;
    const { url } = await upload.mutateAsync(photo.uri);
    photoField.onChange({ ...photo, url });
    return url;
  }

  const submission = useMutation({
    mutationFn: async ({ note, photo }) =>
      saveCheckIn.mutateAsync({ note, photoUrl: await getPhotoUrl(photo) }),
    onSuccess: () => {
      onClose();
      playSuccessHaptic();
      showToast('Check-in saved');
    },
  });

  function handlePhotoChange(photo) {
    photoField.onChange(photo);
    clearErrors('note');
    submission.reset();
  }

  function handleDeleted() {
    onClose();
    showToast('Check-in deleted');
  }

  return (
    <FormSheet
      title={checkIn ? `Week ${checkIn.weekNumber} check-in` : 'Check in'}
      submitLabel='Save check-in'
      isDirty={formState.isDirty}
      isBusy={submission.isPending}
      error={submission.error && describeFailure(submission.error)}
      onSubmit={handleSubmit(values => submission.mutate(values))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name='note'
        label='How is your hair?'
        placeholder='Softness, frizz, tangles, how your scalp feels…'
        multiline
        maxLength={MAX_NOTE_LENGTH}
        showsCounter
        editable={!submission.isPending}
        rules={NOTE_RULES}
      />
      <CheckInPhotoField
        photo={photoField.value}
        disabled={submission.isPending}
        onChange={handlePhotoChange}
      />
      {upload.isPending && (
        <ProgressBar value={upload.progress} label='Uploading photo' />
      )}
      {checkIn && (
        <RemoveButton
          label='Delete check-in'
          title='Delete this check-in?'
          message="This can't be undone."
          confirmLabel='Delete'
          mutation={deleteCheckIn}
          onRemoved={handleDeleted}
        />
      )}
    </FormSheet>
  );
}
