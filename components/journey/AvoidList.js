import { router } from 'expo-router';
import { useState } from 'react';

import { useAvoidList } from '../../hooks/useJourney';
import {
  QueryView,
  Row,
  RowGroup,
  Section,
  Sheet,
  SkeletonList,
  Text,
} from '../ui';

export function AvoidList() {
  const avoidListQuery = useAvoidList();
  const [openGroup, setOpenGroup] = useState(null);

  return (
    <Section
      title='Ingredients to avoid'
      description='Listed because they can dry hair or build up on it, not as a safety warning.'
    >
      <QueryView
        query={avoidListQuery}
        skeleton={<SkeletonList count={3} height={72} />}
      >
        {({ groups }) => (
          <RowGroup>
            {groups.map(group => (
              <Row
                key={group.name}
                icon='remove-circle-outline'
                title={group.name}
                subtitle={group.reason}
                onPress={() => setOpenGroup(group)}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {openGroup && (
        <AvoidedGroupSheet
          group={openGroup}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </Section>
  );
}

function AvoidedGroupSheet({ group, onClose }) {
  function openIngredient(ingredientId) {
    onClose();
    router.push(`/ingredients/${ingredientId}`);
  }

  return (
    <Sheet isVisible title={group.name} onClose={onClose}>
      <Text>{group.reason}</Text>
      <RowGroup title='Names to look for'>
        {group.ingredients.map(({ id, displayName }) => (
          <Row
            key={id}
            icon='flask-outline'
            title={displayName}
            onPress={() => openIngredient(id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
