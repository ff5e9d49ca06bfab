import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '../common/AppButton';

interface Props extends PropsWithChildren {
  isInitiallyOpen?: boolean;
  /** Opens it and keeps it open, so that an invalid field is never hidden. */
  hasError?: boolean;
}

/** Hides the rarely used parts of a form behind one button. */
export function MoreOptions({
  isInitiallyOpen = false,
  hasError = false,
  children,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (hasError && !isOpen) {
    setIsOpen(true);
  }
  return (
    <View style={styles.container}>
      <AppButton
        variant="text"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={isOpen ? 'Fewer options' : 'More options'}
        disabled={hasError}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.button}
      />
      {isOpen && children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 20 },
  button: { alignSelf: 'flex-start' },
});
