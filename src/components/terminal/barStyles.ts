import { StyleSheet } from 'react-native';

/** The rows of controls above and below the log. */
export const barStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  input: { flex: 1, minWidth: 0 },
});
