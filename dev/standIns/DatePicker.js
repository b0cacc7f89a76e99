export function DatePicker({ value, minimumDate, maximumDate, onChange }) {
  // The input reports every keystroke of a year, starting from 0002.
  function handleChange({ target }) {
    if (target.valueAsDate?.getUTCFullYear() >= 1900) {
      onChange(target.value);
    }
  }

  return (
    <input
      type='date'
      aria-label='Date picker'
      defaultValue={value ?? ''}
      min={minimumDate}
      max={maximumDate}
      onChange={handleChange}
      style={{ padding: 12, font: '16px system-ui' }}
    />
  );
}
