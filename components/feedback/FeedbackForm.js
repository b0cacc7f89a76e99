import { useRef } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useAuth } from '../../contexts/AuthContext';
import { useSendFeedback } from '../../hooks/useFeedback';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isPhotoRejected } from '../../hooks/useUploadPhoto';
import { applyFieldErrors } from '../../utils/formErrors';
import { LeaveDialog } from '../forms/LeaveDialog';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  FormScreen,
  FormTextField,
  Notice,
  PageHeading,
  ProgressBar,
  Text,
} from '../ui';
import { ScreenshotField } from './ScreenshotField';

const MAX_MESSAGE_LENGTH = 2000;

const CATEGORIES = {
  idea: {
    label: 'Idea',
    placeholder: 'What would make Tresswise better for your hair?',
  },
  bug: { label: 'Bug', placeholder: 'What happened, and what did you expect?' },
  other: { label: 'Other', placeholder: "What's on your mind?" },
};

const MESSAGE_RULES = {
  validate: message => Boolean(message.trim()) || 'Write a message first.',
};

function describeFailure({ error, upload }) {
  const isScreenshotRejected = error === upload.error && isPhotoRejected(error);
  return isScreenshotRejected
    ? `${error.message} Remove the screenshot or add another.`
    : `${error.message} Your message is still here.`;
}

export function FeedbackForm({ onSent }) {
  const { isSignedIn } = useAuth();
  const isOnline = useIsOnline();
  const sendFeedback = useSendFeedback();
  const scrollRef = useRef(null);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { category: 'idea', message: '', screenshotUri: null },
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: screenshot } = useController({
    control,
    name: 'screenshotUri',
  });
  const message = useWatch({ control, name: 'message' });

  function submitFeedback(values) {
    sendFeedback.mutate(values, {
      onSuccess: onSent,
      onError: error => {
        applyFieldErrors(error, setError);
        scrollRef.current?.scrollTo({ y: 0 });
      },
    });
  }

  function changeScreenshot(uri) {
    screenshot.onChange(uri);
    sendFeedback.reset();
  }

  return (
    <FormScreen
      title='Feedback'
      scrollRef={scrollRef}
      actionBar={
        <>
          {sendFeedback.upload.isPending && (
            <ProgressBar
              value={sendFeedback.upload.progress}
              label='Uploading screenshot'
            />
          )}
          <Button
            label='Send'
            disabled={!isOnline}
            isBusy={sendFeedback.isPending}
            onPress={() => handleSubmit(submitFeedback)()}
          />
        </>
      }
    >
      {!isOnline && (
        <Notice
          tone='caution'
          icon='cloud-offline-outline'
          message="Sending feedback needs a connection. Keep writing, and send it once you're back online."
        />
      )}
      {isOnline && sendFeedback.isError && (
        <Notice tone='critical' message={describeFailure(sendFeedback)} />
      )}
      <PageHeading title='We’re listening' />
      <Card>
        <ChipRow isWrapped>
          {Object.entries(CATEGORIES).map(([value, { label }]) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === category.value}
              onPress={() => category.onChange(value)}
            />
          ))}
        </ChipRow>
        <FormTextField
          control={control}
          name='message'
          rules={MESSAGE_RULES}
          label='Message'
          placeholder={CATEGORIES[category.value].placeholder}
          multiline
          maxLength={MAX_MESSAGE_LENGTH}
          showsCounter
          readOnly={sendFeedback.isPending}
        />
      </Card>
      <ScreenshotField
        uri={screenshot.value}
        disabled={sendFeedback.isPending}
        onChange={changeScreenshot}
      />
      <Text variant='caption' align='center'>
        {isSignedIn
          ? 'Our editors read this without your name or email.'
          : 'As a guest, you send this anonymously.'}
      </Text>
      <LeaveDialog
        isEnabled={Boolean(message.trim() || screenshot.value)}
        title='Leave without sending?'
        message='Your feedback will be lost.'
        cancelLabel='Keep writing'
      />
    </FormScreen>
  );
}
