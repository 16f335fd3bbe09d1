import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import TabPage from '../../components/TabPage';
import { useStartImport } from '../../components/useStartImport';
import { faPlus, faSeedling } from '../../constants/icons';
import { ROUTES } from '../../constants/routes';
import { useFormatter } from '../../context/FormatterContext';
import { useProfiles } from '../../store/hooks';
import DeviceStatusChip from './components/DeviceStatusChip';
import NextReminderCard from './components/NextReminderCard';
import ProfileCard from './components/ProfileCard';

const Home = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const profiles = useProfiles();
  const startImport = useStartImport();

  const addProfile = () => navigation.navigate(ROUTES.PROFILE_EDIT);

  return (
    <TabPage
      title={t('home.title')}
      overline={formatDate(Date.now(), 'weekdayDayMonth')}
      accessory={
        <IconButton
          label={t('home.addPerson')}
          icon={faPlus}
          isTinted
          onPress={addProfile}
        />
      }
    >
      <DeviceStatusChip />
      {profiles.length === 0 ? (
        <EmptyState
          icon={faSeedling}
          title={t('home.empty.title')}
          message={t('home.empty.message')}
          action={{ label: t('action.addProfile'), onPress: addProfile }}
          secondaryAction={{ label: t('import.title'), onPress: startImport }}
        />
      ) : null}
      {profiles.map(profile => (
        <ProfileCard key={profile.id} profile={profile} />
      ))}
      <NextReminderCard />
    </TabPage>
  );
};

export default Home;
