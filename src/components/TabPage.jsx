import { ScrollView, View } from 'react-native';
import AppText from './AppText';
import Page from './Page';

/** A top-level screen: a large title, and content that clears the floating bar. */
const TabPage = ({ title, overline, accessory, children }) => (
  <Page>
    <ScrollView contentContainerClassName="gap-3 px-gutter pb-32 pt-4">
      <View className="min-h-11 flex-row items-center gap-3">
        <View className="flex-1">
          {overline ? (
            <AppText variant="caption" tone="muted">
              {overline}
            </AppText>
          ) : null}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        {accessory}
      </View>
      {children}
    </ScrollView>
  </Page>
);

export default TabPage;
