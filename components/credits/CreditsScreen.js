import { StyleSheet, View } from 'react-native';

import { useOpenLink } from '../../hooks/useOpenLink';
import { sizes, spacing } from '../../theme';
import {
  Card,
  Icon,
  PageHeading,
  Screen,
  Section,
  Text,
  Touchable,
} from '../ui';
import { CREDIT_SECTIONS } from './creditSections';

function CreditLink({ label, url }) {
  const openLink = useOpenLink();

  return (
    <Touchable
      role='link'
      aria-label={label}
      onPress={() => openLink(url)}
      style={styles.link}
    >
      <Text variant='label' color='contentAccent' style={styles.linkLabel}>
        {label}
      </Text>
      <Icon name='open-outline' size={15} color='contentAccent' />
    </Touchable>
  );
}

function CreditCard({ name, license, text, links }) {
  return (
    <Card style={styles.card}>
      <View>
        <Text variant='bodyStrong'>{name}</Text>
        <Text variant='caption'>{license}</Text>
      </View>
      <Text variant='detail'>{text}</Text>
      {links && (
        <View style={styles.links}>
          {links.map(link => (
            <CreditLink key={link.url} {...link} />
          ))}
        </View>
      )}
    </Card>
  );
}

export function CreditsScreen() {
  return (
    <Screen title='Data credits'>
      <PageHeading
        overline='With thanks'
        title='Built on shared work'
        description='The people and projects whose data Tresswise draws on.'
      />
      {CREDIT_SECTIONS.map(({ title, description, credits }) => (
        <Section key={title} title={title} description={description}>
          {credits.map(credit => (
            <CreditCard key={credit.name} {...credit} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: -spacing.compact,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.inline,
  },
  linkLabel: { flexShrink: 1 },
});
