import { router } from 'expo-router';

import { Notice } from '../ui';
import { JourneyChip } from './JourneyChip';
import { MatchRow } from './MatchRow';
import { ScanInvitation } from './ScanInvitation';

export function HomeMatches({ home: { hasProfile, journey, rows } }) {
  const products = rows.flatMap(row => row.products);
  const visibleRows = rows.filter(
    row => row.finishFirst || row.products.length > 0
  );
  const isLowerConfidence =
    products.length > 0 &&
    products.every(product => product.match.isLowerConfidence);

  return (
    <>
      {!hasProfile && <ScanInvitation />}
      <JourneyChip journey={journey} />
      {isLowerConfidence && (
        <Notice
          message='These matches have lower confidence until your hair profile is complete.'
          actionLabel='Complete your profile'
          onActionPress={() => router.navigate('/my-hair?segment=profile')}
        />
      )}
      {hasProfile && visibleRows.length === 0 && (
        <Notice
          title='Nothing to recommend just now'
          message='No product on sale fits your exclusions and shelf. You can still browse them all.'
          actionLabel='Open the catalogue'
          onActionPress={() => router.navigate('/catalog')}
        />
      )}
      {visibleRows.map(row => (
        <MatchRow key={row.category} row={row} />
      ))}
    </>
  );
}
