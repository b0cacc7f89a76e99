import { useState } from 'react';

import { useLabelAnalysis } from '../../hooks/useLabelAnalysis';
import { hasRecognizedEntry } from '../../utils/labelAnalysis';
import { LeaveDialog } from '../forms/LeaveDialog';
import { SaveLabelButton } from '../shelf/SaveLabelButton';
import { FormScreen, Notice, SegmentedControl } from '../ui';
import { BarcodePanel } from './BarcodePanel';
import { LabelForm } from './LabelForm';
import { LabelResult } from './LabelResult';

const MODES = [
  { value: 'barcode', label: 'Scan barcode' },
  { value: 'paste', label: 'Paste label' },
];

export function LabelCheckScreen() {
  const [mode, setMode] = useState('barcode');
  const [unknownBarcode, setUnknownBarcode] = useState(undefined);
  const [draftText, setDraftText] = useState('');
  const [submittedText, setSubmittedText] = useState(null);
  const query = useLabelAnalysis(submittedText);
  const canSave =
    mode === 'paste' &&
    query.data &&
    hasRecognizedEntry(query.data.ingredients);

  function changeDraft(text) {
    setDraftText(text);
    setSubmittedText(null);
  }

  function changeMode(nextMode) {
    setMode(nextMode);
    setUnknownBarcode(undefined);
  }

  function handleUnknownBarcode(barcode) {
    setUnknownBarcode(barcode);
    setSubmittedText(null);
    setMode('paste');
  }

  function startOver() {
    changeDraft('');
    setUnknownBarcode(undefined);
  }

  return (
    <FormScreen
      title='Label check'
      actionBar={
        canSave && (
          <SaveLabelButton labelText={submittedText} barcode={unknownBarcode} />
        )
      }
    >
      <SegmentedControl options={MODES} value={mode} onChange={changeMode} />
      {mode === 'barcode' && (
        <BarcodePanel onUnknownBarcode={handleUnknownBarcode} />
      )}
      {mode === 'paste' && submittedText === null && (
        <>
          {unknownBarcode && (
            <Notice
              tone='information'
              title="We don't know this barcode yet"
              message="Paste the ingredient list from the pack, and we'll check that instead."
            />
          )}
          <LabelForm
            text={draftText}
            onChangeText={changeDraft}
            onSubmit={setSubmittedText}
          />
        </>
      )}
      {mode === 'paste' && submittedText !== null && (
        <LabelResult
          text={submittedText}
          query={query}
          onEditPress={() => setSubmittedText(null)}
          onNewLabelPress={startOver}
        />
      )}
      <LeaveDialog
        isEnabled={
          mode === 'paste' && submittedText === null && draftText.trim() !== ''
        }
        title='Leave without checking?'
        message='The ingredient list will be lost.'
        cancelLabel='Keep editing'
      />
    </FormScreen>
  );
}
