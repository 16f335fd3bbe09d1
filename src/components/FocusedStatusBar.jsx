import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Overrides the app's status bar style while this screen is in front. */
const FocusedStatusBar = ({ barStyle }) =>
  useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;

export default FocusedStatusBar;
