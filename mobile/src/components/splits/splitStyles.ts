import { StyleSheet } from 'react-native';

/** The columns that `SplitHeader` and `SplitRow` share. */
export const splitStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  nameColumn: { flex: 1 },
  valueColumn: { width: '22%' },
});
