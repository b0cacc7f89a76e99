import { router } from 'expo-router';

import { useExclusions } from '../../hooks/useExclusions';
import { EXCLUSION_GROUPS } from '../../utils/exclusionGroups';
import { formatCount, formatList } from '../../utils/formatText';
import { Row } from '../ui';

function describeExclusions({ groups, ingredients }) {
  const items = EXCLUSION_GROUPS.filter(({ key }) => groups.includes(key)).map(
    ({ title }) => title.toLowerCase()
  );
  if (ingredients.length > 0) {
    items.push(formatCount(ingredients.length, 'ingredient'));
  }
  return items.length > 0 ? `Leaving out ${formatList(items)}` : null;
}

/** Opens My exclusions, and summarizes them once there are any. */
export function ExclusionsRow({ title = 'My exclusions' }) {
  const exclusions = useExclusions().data;
  const summary = exclusions && describeExclusions(exclusions);

  return (
    <Row
      icon='ban-outline'
      title={title}
      subtitle={summary ?? 'Keep allergens out of your matches'}
      onPress={() => router.push('/exclusions')}
    />
  );
}
