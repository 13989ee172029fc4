import { StyleSheet, View } from 'react-native';

import useLayoutDirection from '../hooks/useLayoutDirection';

/** A row that is not mirrored in right-to-left layouts, as for clock digits and playback. */
const LeftToRightRow = ({ style, ...props }) => (
  <View style={[useLayoutDirection() === 'rtl' ? styles.reversed : styles.row, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  reversed: { flexDirection: 'row-reverse' },
});

export default LeftToRightRow;
