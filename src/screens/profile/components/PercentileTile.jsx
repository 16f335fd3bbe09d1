import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import StatTile from '../../../components/StatTile';
import { ROUTES } from '../../../constants/routes';
import { computePercentile } from '../../../rules/growth/percentile';
import { formatPercentile } from '../formatPercentile';

const PercentileTile = ({ profile, latest }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openRoute = route =>
    navigation.navigate(route, { profileId: profile.id });

  if (profile.birthDate === null || profile.sex === null) {
    return (
      <StatTile
        value={t('growth.percentile')}
        caption={t('growth.addDetails')}
        onPress={() => openRoute(ROUTES.PROFILE_EDIT)}
      />
    );
  }

  const percentile = computePercentile(profile, latest);
  return (
    <StatTile
      value={
        percentile === null
          ? t('growth.percentile')
          : formatPercentile(t, percentile)
      }
      caption={
        percentile === null
          ? t('growth.outsideTables')
          : t('growth.tileCaption')
      }
      onPress={() => openRoute(ROUTES.GROWTH)}
    />
  );
};

export default memo(PercentileTile);
