import { View } from 'react-native';
import { SHADOWS } from '../constants/palette';
import Touchable from './Touchable';

/** With `onPress`, the card is a control and takes Touchable's props. */
const Card = ({ className = 'p-4', ...props }) => {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      className={`rounded-card bg-card ${className}`}
      style={SHADOWS.card}
      {...props}
    />
  );
};

export default Card;
