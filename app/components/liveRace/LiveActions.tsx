import Car from 'lucide-react-native/icons/car';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../shared/Button';
import Row from '../shared/Row';

interface LiveActionsProps {
  driving: boolean;
  waiting: boolean;
  onSwitchView: () => void;
  onEnd: () => void;
}

const LiveActions = ({
  driving,
  waiting,
  onSwitchView,
  onEnd,
}: LiveActionsProps) => {
  const {t} = useTranslation();
  return (
    <Row gap="md">
      <Button
        grow
        kind="outline"
        icon={driving ? ListOrdered : Car}
        title={t(driving ? 'live.leaderboard' : 'live.driving.open')}
        onPress={onSwitchView}
      />
      <Button
        grow
        icon={CircleStop}
        title={t(waiting ? 'live.end.now' : 'live.end.action')}
        onPress={onEnd}
      />
    </Row>
  );
};

export default memo(LiveActions);
