import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { faCircleCheck, faTriangleExclamation } from '../../constants/icons';
import { SHADOWS } from '../../constants/palette';
import { ThemeView } from '../../context/ThemeContext';
import { dismissNotice, selectNotice } from '../../store/notice/noticeSlice';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 8000;

const NoticeToast = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const notice = useSelector(selectNotice);
  const message = notice === null ? null : t(notice.key, notice.values);

  useAnnouncement(message);

  useEffect(() => {
    if (notice === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(dismissNotice()),
      notice.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (notice === null) {
    return null;
  }

  // Always dark, because it also appears over Measure in a dim room.
  return (
    <View
      className="pointer-events-none absolute inset-0"
      style={{ paddingTop: insets.top + 6 }}
    >
      <ThemeView scheme="dark">
        <View
          role="alert"
          className="mx-4 max-w-[420px] flex-row items-center gap-3 self-center rounded-card border border-border bg-card px-4 py-3"
          style={SHADOWS.floating}
        >
          <View>
            <Icon
              icon={notice.isError ? faTriangleExclamation : faCircleCheck}
              tone={notice.isError ? 'caution' : 'primaryText'}
              size={20}
            />
          </View>
          <AppText variant="medium" className="shrink">
            {message}
          </AppText>
        </View>
      </ThemeView>
    </View>
  );
};

export default NoticeToast;
