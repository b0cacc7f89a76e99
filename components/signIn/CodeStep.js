import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { spacing } from '../../theme';
import { playSuccessHaptic, playWarningHaptic } from '../../utils/haptics';
import { Button, FormScreen, PageHeading, showToast } from '../ui';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CodeStep({ sentCode, onCodeSent, onSignedIn, onChangeEmail }) {
  const { email, resendAtMs } = sentCode;
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState(null);
  const isVerifying = verifyCode.isPending || verifyCode.isSuccess;
  useAndroidBackButton(onChangeEmail);

  function handleVerified(account) {
    playSuccessHaptic();
    onSignedIn(account);
  }

  function handleVerifyError(error) {
    playWarningHaptic();
    setErrorMessage(error.message);
    // A refused code is of no use; one that never arrived can be sent again.
    if (error.status === 422) {
      setCode('');
    }
  }

  function submitCode(digits) {
    if (digits.length < CODE_LENGTH) {
      setErrorMessage('Enter all six digits.');
      return;
    }
    setErrorMessage(null);
    verifyCode.mutate(
      { email, code: digits },
      { onSuccess: handleVerified, onError: handleVerifyError }
    );
  }

  function handleCodeChange(digits) {
    if (isVerifying || digits === code) {
      return;
    }
    setCode(digits);
    setErrorMessage(null);
    if (digits.length === CODE_LENGTH) {
      submitCode(digits);
    }
  }

  function resendCode() {
    setErrorMessage(null);
    requestCode.mutate(email, {
      onSuccess: ({ resendAfterSeconds }) => {
        setCode('');
        onCodeSent(email, resendAfterSeconds);
        showToast('New code sent');
      },
      onError: error => setErrorMessage(error.message),
    });
  }

  return (
    <FormScreen
      title='Sign in'
      onBack={onChangeEmail}
      contentStyle={styles.content}
      actionBar={
        <Button
          label='Sign in'
          isBusy={isVerifying}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageHeading
        overline='Almost there'
        title='Check your inbox'
        description={`We sent a code to ${email}. It works for ten minutes.`}
      />
      <CodeInput
        value={code}
        error={errorMessage}
        onChange={handleCodeChange}
      />
      <View>
        <ResendButton
          key={resendAtMs}
          availableAtMs={resendAtMs}
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
        <Button
          label='Use a different email'
          variant='tertiary'
          onPress={onChangeEmail}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
