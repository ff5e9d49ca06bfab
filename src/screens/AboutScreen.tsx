import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import appConfig from '../../app.json';
import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';

const TOPICS = [
  {
    title: 'Privacy',
    paragraphs: [
      'Twinlead collects and shares no data. It has no account and no internet access.',
      'Profiles, messages and recordings stay on this phone and are left out of cloud backups. They leave it only when you share them.',
    ],
  },
  {
    title: 'RS-485 wiring',
    paragraphs: [
      'Connect A to A and B to B with one twisted pair, and join the signal grounds. Makers disagree on which line is A: if nothing answers, swap the two.',
      'Run the cable from device to device, not as a star. On a long or fast bus, put 120 Ω between A and B at both ends.',
      'A bus has one master. If a PLC is already polling, use Listen, or disconnect the PLC before you send.',
    ],
  },
];

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About" hasSettingsButton={false}>
      <ScrollContent>
        <Image
          source={require('../assets/images/icon.png')}
          aria-label="Twinlead logo"
          style={styles.logo}
        />
        <AppText variant="label" style={styles.centered}>
          Twinlead makes your phone a Modbus RTU master and serial terminal, over USB or BLE.
        </AppText>
        {TOPICS.map(({ title, paragraphs }) => (
          <View key={title} style={styles.topic}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
        <AppText
          variant="hint"
          color="textSecondary"
          style={styles.centered}
        >{`Version ${appConfig.expo.version}`}</AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 80, height: 80, borderRadius: 18, alignSelf: 'center', marginTop: 8 },
  centered: { textAlign: 'center' },
  topic: { gap: 8 },
});
