import { Card, PageHeading, Screen, Section } from '../ui';
import { FactList } from './FactList';
import { PRIVACY_SECTIONS } from './privacySections';

export function PrivacyScreen() {
  return (
    <Screen title='Privacy'>
      <PageHeading
        overline='In plain words'
        title='Your hair, your data'
        description='You can browse without an account. With one, this is what we hold.'
      />
      {PRIVACY_SECTIONS.map(({ title, facts }) => (
        <Section key={title} title={title}>
          <Card>
            <FactList facts={facts} />
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
