import { useUpdateAccount } from '../../hooks/useAccount';
import { RowGroup, showErrorToast, SwitchRow } from '../ui';

const EMAIL_SETTINGS = [
  {
    field: 'orderEmailsEnabled',
    icon: 'cube-outline',
    title: 'Order updates',
    subtitle: 'Payment, shipping and delivery',
  },
  {
    field: 'journeyEmailsEnabled',
    icon: 'leaf-outline',
    title: 'Journey check-ins',
    subtitle: 'When your weekly check-in is due',
  },
  {
    field: 'runOutEmailsEnabled',
    icon: 'hourglass-outline',
    title: 'Running low',
    subtitle: 'Before a product runs out',
  },
];

/** A change shows at once, and reverts if its save fails. */
function EmailSwitch({ account, setting: { field, ...rowProps } }) {
  const { isPending, mutate, variables } = useUpdateAccount();

  return (
    <SwitchRow
      {...rowProps}
      value={isPending ? variables[field] : account[field]}
      onValueChange={isEnabled =>
        mutate({ [field]: isEnabled }, { onError: showErrorToast })
      }
    />
  );
}

export function EmailRows({ account }) {
  return (
    <RowGroup title='Email notifications'>
      {EMAIL_SETTINGS.map(setting => (
        <EmailSwitch key={setting.field} account={account} setting={setting} />
      ))}
    </RowGroup>
  );
}
