import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Page from './Page';
import ScreenHeader from './ScreenHeader';

const FILL_PARENT = { flex: 1 };

/** A pushed screen: header, scrolling content, and a footer above the keyboard. */
const ScrollPage = ({ title, footer, children }) => (
  <Page>
    <KeyboardAvoidingView behavior="padding" style={FILL_PARENT}>
      <ScreenHeader title={title} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-gutter pb-4 pt-1"
      >
        {children}
      </ScrollView>
      {footer ? (
        <View className="gap-1 px-gutter pb-4 pt-2">{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  </Page>
);

export default ScrollPage;
