import { memo, useCallback, useMemo, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { buildHistoryRows } from '../../../rules/history';
import HistoryItem from './HistoryItem';
import ProfileSummary from './ProfileSummary';
import ProfileTrend from './ProfileTrend';

const ROW_HEIGHT = 68;
const HEADING_HEIGHT = 32;
const MAX_FONT_SCALE = 2;

const getRowKey = row => row.record.id;

/** Profile Detail's scrolling body. Fixed row heights let it jump to any row. */
const HistoryList = ({ profile, history }) => {
  const rows = useMemo(() => buildHistoryRows(history), [history]);
  const headerHeightRef = useRef(0);
  const { fontScale } = useWindowDimensions();
  const heightScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const rowHeight = Math.round(ROW_HEIGHT * heightScale);
  const headingHeight = Math.round(HEADING_HEIGHT * heightScale);

  const getItemLayout = (data, index) => ({
    index,
    length: rowHeight + (data[index].hasHeading ? headingHeight : 0),
    offset:
      headerHeightRef.current +
      index * rowHeight +
      data[index].precedingHeadingCount * headingHeight,
  });

  const renderItem = useCallback(
    ({ item }) => (
      <HistoryItem
        profileId={profile.id}
        record={item.record}
        previous={item.previous}
        rowHeight={rowHeight}
        headingHeight={item.hasHeading ? headingHeight : 0}
      />
    ),
    [headingHeight, profile.id, rowHeight],
  );

  const handleHeaderLayout = ({ nativeEvent }) => {
    headerHeightRef.current = nativeEvent.layout.height;
  };

  return (
    <FlatList
      testID="history"
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      getItemLayout={getItemLayout}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={5}
      ListHeaderComponent={
        <View className="gap-3 px-gutter pb-2" onLayout={handleHeaderLayout}>
          <ProfileSummary profile={profile} history={history} />
          <ProfileTrend profile={profile} history={history} />
        </View>
      }
    />
  );
};

export default memo(HistoryList);
