import { View } from 'react-native';
import { useIsCoolingDown } from '../context/PressCooldownContext';

/**
 * Absorbs the second tap of a double tap, which would otherwise press whatever
 * the first one put under the finger, such as "Erase everything".
 */
const DoubleTapGuard = viewProps => (
  <View
    collapsable={false}
    pointerEvents={useIsCoolingDown() ? 'box-only' : 'auto'}
    {...viewProps}
  />
);

export default DoubleTapGuard;
