import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, PageHeading, TextField } from '../ui';

const MAXIMUM_LABEL_LENGTH = 10000;

// The field has no `maxLength`, which would cut a pasted label short unnoticed.
function validateLabel(text) {
  if (text === '') return 'Paste or type the ingredient list first.';
  if (text.length > MAXIMUM_LABEL_LENGTH) {
    return 'That is over 10,000 characters. Paste only the ingredient list.';
  }
  return undefined;
}

export function LabelForm({ text, onChangeText, onSubmit }) {
  const [hasTriedSubmitting, setHasTriedSubmitting] = useState(false);
  const error = validateLabel(text.trim());

  function handleSubmit() {
    setHasTriedSubmitting(true);
    if (error) return;
    Keyboard.dismiss();
    onSubmit(text.trim());
  }

  return (
    <>
      <PageHeading title='What’s in the bottle?' />
      <TextField
        multiline
        label='Ingredient list'
        placeholder='Aqua, Cetearyl Alcohol, Glycerin…'
        hint="Copy it from a shop's page or from a photo of the pack."
        autoCapitalize='none'
        autoCorrect={false}
        value={text}
        onChangeText={onChangeText}
        error={hasTriedSubmitting ? error : undefined}
      />
      <Button label='Check ingredients' onPress={handleSubmit} />
    </>
  );
}
