import { useEffect, useRef } from 'react';

import { useAccount, useUpdateAccount } from './useAccount';

/** The server derives the user's calendar day from the device's time zone. */
export function useTimeZoneSync() {
  const { data: account, dataUpdatedAt } = useAccount();
  const { mutate: updateAccount } = useUpdateAccount();
  const sentTimeZoneRef = useRef(null);

  // The zone is compared again after each refetch of the account.
  useEffect(() => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const knownTimeZones = [account?.timeZone, sentTimeZoneRef.current];
    if (!account || !timeZone || knownTimeZones.includes(timeZone)) {
      return;
    }
    sentTimeZoneRef.current = timeZone;
    updateAccount(
      { timeZone },
      {
        onError: () => {
          sentTimeZoneRef.current = null;
        },
      }
    );
  }, [account, dataUpdatedAt, updateAccount]);
}
