import type {Race} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import DangerAction from '../shared/DangerAction';
import Txt from '../shared/Txt';

interface DeleteRaceProps {
  race: Race;
  onDelete: () => Promise<unknown>;
}

const DeleteRace = ({race, onDelete}: DeleteRaceProps) => {
  const {t} = useTranslation();
  return race.status === 'draft' && race.finishedRoundCount === 0 ? (
    <DangerAction
      action={t('races.builder.deleteRace')}
      title={t('races.builder.deleteTitle', {name: race.name})}
      body={t('races.builder.deleteRaceBody')}
      confirmTitle={t('common.delete')}
      onConfirm={onDelete}
    />
  ) : (
    <Txt variant="detail" color="muted" centered>
      {t('failures.race_has_results')}
    </Txt>
  );
};

export default DeleteRace;
