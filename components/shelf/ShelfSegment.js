import { router } from 'expo-router';
import { useState } from 'react';

import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { listFinishFirstItems, useShelf } from '../../hooks/useShelf';
import {
  describeFinishFirst,
  SHELF_STATUS_OPTIONS,
} from '../../utils/shelfText';
import { Button, Chip, ChipRow, EmptyState, Notice, QueryView } from '../ui';
import { EditShelfItemSheet } from './EditShelfItemSheet';
import { ShelfItemCard } from './ShelfItemCard';

const PAGE_SIZE = 20;

const EMPTY_STATES = {
  in_use: {
    title: 'Nothing in use',
    message:
      'Add what you own, and we will estimate when it runs out, so you buy only what you need.',
  },
  used_up: {
    title: 'Nothing used up yet',
    message: 'Each product that you finish teaches the estimates your pace.',
  },
  disliked: {
    title: 'No dislikes',
    message: 'Mark a product as disliked and we will never recommend it.',
  },
};

const openCatalog = () => router.navigate('/catalog');

/** Orders by what runs out soonest; items without a forecast come last. */
function compareByDaysLeft(first, second) {
  const getDaysLeft = item => item.forecast?.daysLeft ?? Number.MAX_VALUE;
  return getDaysLeft(first) - getDaysLeft(second);
}

export function ShelfSegment() {
  const shelfQuery = useShelf();
  useRefetchOnFocus(shelfQuery);

  return (
    <QueryView query={shelfQuery}>
      {shelf => <ShelfContent shelf={shelf} />}
    </QueryView>
  );
}

function ShelfContent({ shelf }) {
  const [status, setStatus] = useState('in_use');
  const [sheetProps, setSheetProps] = useState(null);
  const listItems = value => shelf.items.filter(item => item.status === value);
  const finishFirstItems = listFinishFirstItems(shelf);

  return (
    <>
      {shelf.items.length > 0 && (
        <ChipRow>
          {SHELF_STATUS_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              label={`${label} · ${listItems(value).length}`}
              isSelected={value === status}
              onPress={() => setStatus(value)}
            />
          ))}
        </ChipRow>
      )}
      {status === 'in_use' && finishFirstItems.length > 0 && (
        <Notice
          tone='positive'
          icon='leaf'
          title={describeFinishFirst(finishFirstItems)}
          message='We suggest a new one when two weeks are left.'
        />
      )}
      <ShelfItems
        key={status}
        status={shelf.items.length > 0 ? status : 'in_use'}
        items={listItems(status).sort(compareByDaysLeft)}
        onEdit={(item, initialValues) => setSheetProps({ item, initialValues })}
      />
      {sheetProps && (
        <EditShelfItemSheet
          {...sheetProps}
          hasProductLink
          onClose={() => setSheetProps(null)}
        />
      )}
    </>
  );
}

function ShelfItems({ status, items, onEdit }) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const isInUse = status === 'in_use';

  if (items.length === 0) {
    return (
      <EmptyState
        illustration='shelf'
        {...EMPTY_STATES[status]}
        actionLabel={isInUse ? 'Find your products' : undefined}
        onActionPress={openCatalog}
      >
        {isInUse && (
          <Button
            variant='tertiary'
            label='Scan a barcode or label'
            onPress={() => router.push('/label-check')}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      {items.slice(0, visibleCount).map(item => (
        <ShelfItemCard
          key={item.id}
          item={item}
          onEdit={initialValues => onEdit(item, initialValues)}
        />
      ))}
      {items.length > visibleCount && (
        <Button
          variant='tertiary'
          label='Show more'
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {isInUse && (
        <Button
          variant='secondary'
          icon='add'
          label='Add a product'
          onPress={openCatalog}
        />
      )}
    </>
  );
}
