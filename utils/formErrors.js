/**
 * Passes the field messages of a `validation_failed` error to react-hook-form's
 * `setError`, and returns whether there were any.
 */
export function applyFieldErrors(error, setError) {
  const fieldErrors = Object.entries(error.details?.fields ?? {});
  for (const [fieldName, messages] of fieldErrors) {
    setError(fieldName, { type: 'server', message: messages[0] });
  }
  return fieldErrors.length > 0;
}
