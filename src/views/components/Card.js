import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

const Card = ({ color = 'surface', style, ...props }) => {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: { borderRadius: 16, overflow: 'hidden' },
});

export default Card;
