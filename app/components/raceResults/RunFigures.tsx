import type {RunSummary} from '@midmar/core';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Zap from 'lucide-react-native/icons/zap';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import Icon from '../shared/Icon';
import Row from '../shared/Row';
import Txt from '../shared/Txt';

interface RunFiguresProps {
  run: RunSummary;
  maxFontSizeMultiplier?: number;
}

const RunFigures = ({run, ...text}: RunFiguresProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = [
    {icon: Route, name: 'distance', value: format.metres(run.distanceM)},
    {icon: Gauge, name: 'average', value: format.speed(run.avgSpeedMs)},
    {icon: Zap, name: 'topSpeed', value: format.speed(run.topSpeedMs)},
  ] as const;
  return (
    <Row wrap>
      {figures.map(({icon, name, value}) => (
        <View key={name} accessible role="group" style={styles.figure}>
          <Icon icon={icon} />
          <Txt weight="bold" {...text}>
            {value}
          </Txt>
          <Txt variant="detail" color="muted" {...text}>
            {t(`results.${name}`)}
          </Txt>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  figure: {flexGrow: 1, alignItems: 'center'},
});

export default RunFigures;
