import {MAX_CAMELS_PER_ROUND, type Camel} from '@midmar/core';
import {usePreventRemove} from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useCamels} from '../../redux/hooks';
import DevicePill from '../devices/DevicePill';
import DeviceSwapSheet from '../devices/DeviceSwapSheet';
import NoCamels from '../devices/NoCamels';
import {useRankingAt} from '../ranking/useRankingAt';
import Button from '../shared/Button';
import CamelPickerList from '../shared/CamelPickerList';
import Icon from '../shared/Icon';
import Notice from '../shared/Notice';
import PinnedFooter from '../shared/PinnedFooter';
import Row from '../shared/Row';
import Screen from '../shared/Screen';
import Txt from '../shared/Txt';
import {byRanking} from './byRanking';
import RankingNote from './RankingNote';
import RankPill from './RankPill';

interface LineUpPickerProps {
  /** Absent while the form holds no valid distance. */
  distanceM: number | undefined;
  camelIds: string[];
  onChange: (camelIds: string[]) => void;
  onDone: () => void;
}

/** A step within a round's form, so Back returns to the form. */
const LineUpPicker = ({
  distanceM,
  camelIds,
  onChange,
  onDone,
}: LineUpPickerProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const camels = useCamels();
  const ranking = useRankingAt(distanceM);
  const {ordered, placings} = useMemo(
    () => byRanking(camels.data, ranking.read.data),
    [camels.data, ranking.read.data],
  );
  const [fittingId, setFittingId] = useState<string>();
  usePreventRemove(true, onDone);

  const full = camelIds.length >= MAX_CAMELS_PER_ROUND;
  const isChosen = ({id}: Camel) => camelIds.includes(id);
  const add = (id: string) => onChange([...camelIds, id]);

  const onPress = (camel: Camel) => {
    if (isChosen(camel)) {
      onChange(camelIds.filter(id => id !== camel.id));
    } else if (!full) {
      (camel.deviceId ? add : setFittingId)(camel.id);
    }
  };

  const markOf = (camel: Camel) => {
    if (isChosen(camel)) {
      return <Icon icon={CircleCheck} size={28} />;
    }
    return camel.deviceId ? (
      <Icon icon={Circle} color="outline" size={28} />
    ) : (
      <Txt variant="detail" weight="semiBold" color="teal">
        {t('races.lineUp.assign')}
      </Txt>
    );
  };

  return (
    <Screen
      title={t('races.lineUp.choose')}
      subtitle={format.facts(
        distanceM !== undefined && format.metres(distanceM),
        t('common.camelCount', {count: camelIds.length}),
      )}>
      {ordered.length > 0 ? (
        <CamelPickerList
          camels={ordered}
          header={<RankingNote distanceM={distanceM} ranking={ranking} />}
          isChosen={isChosen}
          onPress={onPress}
          renderEnd={markOf}
          renderDetail={({id, deviceId}) => (
            <>
              <RankPill placing={placings.get(id)} />
              <DevicePill deviceId={deviceId} />
            </>
          )}
        />
      ) : (
        <NoCamels camels={camels} />
      )}
      <PinnedFooter>
        {full && (
          <Notice
            tone="warning"
            text={t('races.lineUp.full', {limit: MAX_CAMELS_PER_ROUND})}
          />
        )}
        <Row>
          {camelIds.length > 1 && (
            <Button
              kind="outline"
              title={t('races.lineUp.clear')}
              onPress={() => onChange([])}
            />
          )}
          <Button
            grow
            kind={ordered.length > 0 ? 'primary' : 'outline'}
            title={t('common.done')}
            onPress={onDone}
          />
        </Row>
      </PinnedFooter>
      {fittingId && (
        <DeviceSwapSheet
          camelId={fittingId}
          onFitted={() => add(fittingId)}
          onClose={() => setFittingId(undefined)}
        />
      )}
    </Screen>
  );
};

export default LineUpPicker;
