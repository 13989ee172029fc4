import { StyleSheet } from 'react-native';

import TextField from './TextField';

/** A `TextField` for a username or an email address: left-to-right, and never autocorrected. */
const IdentifierField = props => (
  <TextField
    autoCapitalize="none"
    autoComplete="off"
    autoCorrect={false}
    spellCheck={false}
    keyboardType="ascii-capable"
    style={styles.input}
    {...props}
  />
);

const styles = StyleSheet.create({
  input: { writingDirection: 'ltr' },
});

export default IdentifierField;
