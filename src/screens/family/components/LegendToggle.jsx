import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { faCheck } from '../../../constants/icons';
import { useFormatter } from '../../../context/FormatterContext';
import { useColors } from '../../../context/ThemeContext';

const LegendToggle = ({ profile, records, isShown, onPress }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatChange, formatHeight } = useFormatter();

  const getDetail = () => {
    if (!isShown) {
      return t('family.hidden');
    }
    if (records.length === 0) {
      return t('family.noData');
    }
    return records.length === 1
      ? formatHeight(records[0].heightCm)
      : formatChange(records[0].heightCm, records.at(-1).heightCm);
  };

  return (
    <Card
      role="checkbox"
      label={profile.name}
      accessibilityHint={getDetail()}
      aria-checked={isShown}
      onPress={onPress}
      containerClassName="w-[160px] grow"
      className="min-h-11 flex-row items-center gap-2 px-3"
    >
      <View
        className="h-5 w-5 items-center justify-center rounded-full border-2"
        style={{
          borderColor: profile.color,
          backgroundColor: isShown ? profile.color : colors.card,
        }}
      >
        {isShown ? <Icon icon={faCheck} tone="white" size={12} /> : null}
      </View>
      <AppText
        variant="strong"
        tone={isShown ? 'ink' : 'muted'}
        numberOfLines={1}
        className="flex-1"
      >
        {profile.name}
      </AppText>
      <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
        {getDetail()}
      </AppText>
    </Card>
  );
};

export default LegendToggle;
