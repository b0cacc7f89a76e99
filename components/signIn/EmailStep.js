import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useRequestCode } from '../../hooks/useSignIn';
import { spacing } from '../../theme';
import { applyFieldErrors } from '../../utils/formErrors';
import {
  Button,
  FormScreen,
  FormTextField,
  Icon,
  PageHeading,
  Text,
} from '../ui';

const EMAIL_RULES = {
  required: 'Enter your email address.',
  pattern: {
    value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/,
    message: 'Enter an email address like name@example.com.',
  },
};

export function EmailStep({ sentCode, onCodeSent, onCodeReused }) {
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: sentCode.email },
  });

  function showError(error) {
    if (!applyFieldErrors(error, setError)) {
      setError('email', { type: 'server', message: error.message });
    }
  }

  function sendCode(values) {
    const email = values.email.trim().toLowerCase();
    if (email === sentCode.email && Date.now() < sentCode.resendAtMs) {
      onCodeReused();
    } else if (!requestCode.isPending) {
      requestCode.mutate(email, {
        onSuccess: reply => onCodeSent(email, reply.resendAfterSeconds),
        onError: showError,
      });
    }
  }

  const submitForm = event => handleSubmit(sendCode)(event);

  return (
    <FormScreen
      title='Sign in'
      contentStyle={styles.content}
      actionBar={
        <Button
          label='Send code'
          isBusy={requestCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <PageHeading
        overline='Welcome'
        title='What’s your email?'
        description="We'll send a code that signs you in or creates your account."
      />
      <FormTextField
        control={control}
        name='email'
        rules={EMAIL_RULES}
        label='Email address'
        placeholder='name@example.com'
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        autoFocus
        maxLength={254}
        enterKeyHint='send'
        onSubmitEditing={submitForm}
      />
      <View style={styles.privacyNote}>
        <Icon name='lock-closed-outline' size={16} color='contentTertiary' />
        <Text variant='caption' style={styles.privacyText}>
          Your photos and hair profile stay private. You can delete your data at
          any time in Settings.
        </Text>
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  privacyNote: { flexDirection: 'row', gap: spacing.sm },
  privacyText: { flex: 1 },
});
