import type {Round} from '@midmar/core';
import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import {useAppSelector} from '../../redux/hooks';
import {selectCamel} from '../../redux/selectors';
import {useIsCramped} from '../../utils/useIsCramped';
import Button from '../shared/Button';
import MapWithSheet from '../shared/MapWithSheet';
import Row from '../shared/Row';
import CamelResult from './CamelResult';
import FieldBar from './FieldBar';
import FinisherRow from './FinisherRow';
import {rivalOf, trailMapOf, type Finisher} from './finishers';

interface RoundResultsProps {
  round: Round;
  field: Finisher[];
  shown: Finisher;
  onShow: (camelId: string | undefined) => void;
}

/** One camel's trail under a sheet that holds its figures, or the whole order of finish. */
const RoundResults = ({round, field, shown, onShow}: RoundResultsProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const [orderShown, setOrderShown] = useState(false);
  const inStable = useAppSelector(
    state => selectCamel(state, shown.camelId)?.deleted === false,
  );
  const rival = rivalOf(field, shown);
  const {camelId, path, lane, badge, name} = shown;
  const rivalPath = rival?.path ?? '';
  const trailMap = useMemo(
    () => trailMapOf({camelId, path, lane, badge, name}, rivalPath),
    [camelId, path, lane, badge, name, rivalPath],
  );
  const {id: roundId, raceId} = round;

  const onMove = (index: number) => {
    setOrderShown(false);
    onShow(field[index]?.camelId);
  };

  return (
    <MapWithSheet
      map={{...trailMap, accessibilityLabel: t('results.map', {name})}}
      restingShare={0.77}
      footer={
        <Row>
          <Button
            grow
            kind="outline"
            icon={cramped ? undefined : Play}
            title={t('results.replay')}
            onPress={() => navigation.navigate('Replay', {raceId, roundId})}
          />
          {inStable && (
            <Button
              grow
              icon={cramped ? undefined : Star}
              title={t('results.addNote')}
              label={t('results.addNoteFor', {name})}
              onPress={() => navigation.navigate('NoteForm', {camelId, raceId})}
            />
          )}
        </Row>
      }>
      {field.length > 1 && (
        <FieldBar
          index={field.indexOf(shown)}
          fieldSize={field.length}
          onMove={onMove}
          orderShown={orderShown}
          onToggleOrder={() => setOrderShown(!orderShown)}
        />
      )}
      {orderShown ? (
        <FlatList
          role="list"
          aria-label={t('results.order')}
          data={field}
          keyExtractor={finisher => finisher.camelId}
          renderItem={({item, index}) => (
            <FinisherRow finisher={item} onPress={() => onMove(index)} />
          )}
          contentContainerStyle={styles.order}
        />
      ) : (
        <CamelResult
          round={round}
          finisher={shown}
          rival={rival}
          inStable={inStable}
        />
      )}
    </MapWithSheet>
  );
};

const styles = StyleSheet.create({
  order: {paddingHorizontal: space.lg},
});

export default RoundResults;
