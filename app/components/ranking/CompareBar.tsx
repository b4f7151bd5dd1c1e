import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {RunRef} from '../../navigation/routes';
import Button from '../shared/Button';
import Row from '../shared/Row';
import Txt from '../shared/Txt';
import {COMPARED_RUNS} from './usePickedRuns';

interface CompareBarProps {
  runs: RunRef[];
  /** Before the Compare button. */
  children?: ReactNode;
}

const CompareBar = ({runs, children}: CompareBarProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isEnough = runs.length >= COMPARED_RUNS.least;
  return (
    <Row>
      <Txt
        variant="detail"
        color="muted"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.words}>
        {isEnough
          ? t('form.compare.picked', {...COMPARED_RUNS, picked: runs.length})
          : t('form.compare.pick', COMPARED_RUNS)}
      </Txt>
      {children}
      <Button
        title={t('form.compare.action')}
        disabled={!isEnough}
        onPress={() => navigation.navigate('Compare', {runs})}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  words: {flex: 1},
});

export default CompareBar;
