import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import Card from '../../../components/Card';
import HeightField from '../../../components/form/HeightField';
import { MOUNT_RANGE_MM } from '../../../constants/limits';
import { useFormatter } from '../../../context/FormatterContext';
import { useColors } from '../../../context/ThemeContext';

const MountDiagram = () => {
  const colors = useColors();
  return (
    <Svg width={64} height={140} viewBox="0 0 64 140">
      <Rect x={3} width={11} height={137} rx={3} fill={colors.track} />
      <Rect y={135} width={64} height={5} rx={2.5} fill={colors.track} />
      <Rect x={8} y={7} width={50} height={15} rx={7.5} fill={colors.primary} />
      <Path
        d="M44 29V128M38 37L44 29L50 37M38 120L44 128L50 120"
        fill="none"
        stroke={colors.leaf}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};

const MountHeightCard = () => {
  const { t } = useTranslation();
  const { formatRange } = useFormatter();

  return (
    <Card className="flex-row items-center gap-4 p-4">
      <View aria-hidden>
        <MountDiagram />
      </View>
      <View className="flex-1">
        <HeightField
          name="mountHeight"
          label={t('device.mountHeight')}
          hint={t('device.mountHeightHint', formatRange(MOUNT_RANGE_MM))}
          rangeMm={MOUNT_RANGE_MM}
        />
      </View>
    </Card>
  );
};

export default MountHeightCard;
