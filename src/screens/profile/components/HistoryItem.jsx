import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../../components/AppText';
import ChangeBadge from '../../../components/ChangeBadge';
import HeightText from '../../../components/HeightText';
import Icon from '../../../components/Icon';
import { faPen, faWifi } from '../../../constants/icons';
import { ROUTES } from '../../../constants/routes';
import { useFormatter } from '../../../context/FormatterContext';
import { useWriteDispatch } from '../../../store/hooks';
import { removeRecord } from '../../../store/records/recordThunks';
import { joinDetails } from '../../../utils/joinDetails';
import SwipeRow from './SwipeRow';

const MAX_SINGLE_LINE_FONT_SCALE = 1.2;
const SOURCE_ICONS = { device: faWifi, manual: faPen };

/** A record's row, under its date when `headingHeight` is not 0. */
const HistoryItem = ({
  profileId,
  record,
  previous,
  rowHeight,
  headingHeight,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchWrite = useWriteDispatch();
  const { formatRelativeLongDate, formatTime } = useFormatter();
  const { fontScale } = useWindowDimensions();

  return (
    <View>
      {headingHeight > 0 ? (
        <View
          className="justify-center px-[22px]"
          style={{ height: headingHeight }}
        >
          <AppText role="heading" variant="label" tone="muted">
            {formatRelativeLongDate(record.measuredAt)}
          </AppText>
        </View>
      ) : null}
      <SwipeRow
        height={rowHeight}
        onEdit={() =>
          navigation.navigate(ROUTES.RECORD_EDIT, { profileId, record })
        }
        onDelete={() => dispatchWrite(removeRecord(record.id))}
      >
        <Icon icon={SOURCE_ICONS[record.source]} tone="muted" />
        <View className="flex-1">
          <AppText variant="medium" numberOfLines={1}>
            {formatTime(record.measuredAt)}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {joinDetails(
              t(`record.source.${record.source}`),
              record.editedAt !== null && t('record.edited'),
            )}
          </AppText>
        </View>
        <View
          className={
            fontScale > MAX_SINGLE_LINE_FONT_SCALE
              ? 'items-end'
              : 'flex-row items-center gap-2'
          }
        >
          {previous ? (
            <ChangeBadge fromCm={previous.heightCm} toCm={record.heightCm} />
          ) : null}
          <HeightText heightCm={record.heightCm} variant="heading" />
        </View>
      </SwipeRow>
    </View>
  );
};

export default memo(HistoryItem);
