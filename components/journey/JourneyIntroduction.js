import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageHeading, Row, RowGroup } from '../ui';
import { Illustration } from '../visuals';
import { AvoidList } from './AvoidList';
import { StartJourneyButton } from './StartJourneyButton';

export function JourneyIntroduction() {
  const { height } = useWindowDimensions();

  return (
    <>
      <View style={styles.illustration}>
        <Illustration name='journey' size={Math.min(190, height / 5)} />
      </View>
      <PageHeading
        align='center'
        title='Natural Hair Journey'
        description='Ninety days to get to know your own texture, whether it is straight, wavy, curly or coily.'
      />
      <StartJourneyButton label='Start Journey' />
      <RowGroup
        title='How it works'
        footer='No study we know of shows that avoiding ingredients rebuilds hair. Think of it as an experiment in what suits you.'
      >
        <Row
          icon='leaf-outline'
          title='Leave some ingredients out'
          subtitle='Those that can dry hair or build up on it. Each one takes 15 points off a match.'
        />
        <Row
          icon='camera-outline'
          title='Check in once a week'
          subtitle='A short note, and a private photo if you like.'
        />
        <Row
          icon='pause-outline'
          title='Go at your own pace'
          subtitle='Pause whenever you need to. Your day count waits.'
        />
      </RowGroup>
      <AvoidList />
    </>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
