import FocusedStatusBar from '../../components/FocusedStatusBar';
import { ThemeView } from '../../context/ThemeContext';

const DarkLayout = ({ children }) => (
  <ThemeView scheme="dark">
    <FocusedStatusBar barStyle="light-content" />
    {children}
  </ThemeView>
);

export default DarkLayout;
