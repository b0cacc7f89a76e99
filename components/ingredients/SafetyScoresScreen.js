import { useSafetyRubric } from '../../hooks/useIngredients';
import {
  getSafetyBand,
  NOT_RATED_BAND,
  SAFETY_BANDS,
} from '../../utils/safetyBands';
import { ReviewNote } from '../reviews/ReviewNote';
import {
  PageHeading,
  QueryView,
  Row,
  RowGroup,
  Screen,
  SkeletonList,
  Text,
} from '../ui';
import { SafetyMark } from '../visuals';

export function SafetyScoresScreen() {
  const query = useSafetyRubric();

  return (
    <Screen title='Safety scores'>
      <PageHeading
        title='How we score'
        description='Scores run from 1 to 10, and 10 is safest. They rest on EU bans and limits, declared allergens and irritancy. An ingredient takes the lowest row that applies to it.'
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList count={3} height={180} />}
      >
        {rows => <Rubric rows={rows} />}
      </QueryView>
    </Screen>
  );
}

function Rubric({ rows }) {
  return (
    <>
      {SAFETY_BANDS.map(band => (
        <RowGroup
          key={band.label}
          title={`${band.label} · ${band.minimumScore}–${band.maximumScore}`}
        >
          {rows
            .filter(row => getSafetyBand(row.score) === band)
            .map(row => (
              <Row
                key={row.key}
                leading={<SafetyMark score={row.score} />}
                title={row.title}
                subtitle={row.description}
              />
            ))}
        </RowGroup>
      ))}
      <RowGroup title='No score'>
        <Row
          leading={<SafetyMark score={null} />}
          title={NOT_RATED_BAND.label}
          subtitle="We haven't scored it, or we don't recognise the name. It never counts as safe."
        />
      </RowGroup>
      <Text variant='caption'>
        {
          'A score describes the ingredient, not how much of it a product holds. It is not medical advice.'
        }
      </Text>
      <ReviewNote review={null} />
    </>
  );
}
