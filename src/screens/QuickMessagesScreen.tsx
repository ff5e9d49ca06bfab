import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddButton } from '../components/common/AddButton';
import { EmptyCollectionState } from '../components/common/EmptyCollectionState';
import { Screen } from '../components/common/Screen';
import { QuickMessageList } from '../components/quick/QuickMessageList';
import { QuickRunDock } from '../components/quick/QuickRunDock';
import { useQuickMessages } from '../context/QuickMessagesContext';
import { useIsLandscape } from '../hooks/useIsLandscape';

export function QuickMessagesScreen(): ReactElement {
  const navigation = useNavigation();
  const messages = useQuickMessages();
  const isLandscape = useIsLandscape();
  return (
    <Screen title="Quick Messages">
      <View style={[styles.fill, isLandscape && styles.split]}>
        <View style={styles.fill}>
          {messages.length === 0 ? (
            <EmptyCollectionState
              collectionKey="quickMessages"
              icon="flash"
              title="No quick messages yet"
              hint="Tap + to store a command or a sequence, then send it with one tap."
            />
          ) : (
            <QuickMessageList messages={messages} />
          )}
          <AddButton
            label="Add quick message"
            onPress={() => navigation.navigate('QuickMessageEditor')}
          />
        </View>
        <QuickRunDock />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, split: { flexDirection: 'row' } });
