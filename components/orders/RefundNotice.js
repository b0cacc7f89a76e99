import { formatMoney } from '../../utils/formatMoney';
import { Notice } from '../ui';

export function RefundNotice({ refund }) {
  const amount = formatMoney(refund.amountMinor, refund.currency);

  if (refund.status === 'succeeded') {
    return (
      <Notice
        tone='positive'
        title={`${amount} refunded`}
        message='Your bank may take up to 10 working days to show it.'
      />
    );
  }
  if (refund.status === 'failed') {
    return (
      <Notice
        tone='caution'
        title={`Your ${amount} refund is delayed`}
        message="It didn't go through, so our team will send it again. You don't need to do anything."
      />
    );
  }
  return (
    <Notice
      tone='information'
      title={`Refunding ${amount}`}
      message='It goes back to the card you paid with.'
    />
  );
}
