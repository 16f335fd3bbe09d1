import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { useColors } from '../context/ThemeContext';

/** @param {string} tone A palette role. */
const Icon = ({ icon, tone = 'ink', size = 18 }) => (
  <FontAwesomeIcon icon={icon} size={size} color={useColors()[tone]} />
);

export default memo(Icon);
