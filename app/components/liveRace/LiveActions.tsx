import Car from 'lucide-react-native/icons/car';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsCramped} from '../../utils/useIsCramped';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';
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
  const cramped = useIsCramped();
  const icon = driving ? ListOrdered : Car;
  const title = t(driving ? 'live.leaderboard' : 'live.driving.open');
  return (
    <Row gap="md">
      {cramped ? (
        <IconButton floating icon={icon} label={title} onPress={onSwitchView} />
      ) : (
        <Button
          grow
          kind="outline"
          icon={icon}
          title={title}
          onPress={onSwitchView}
        />
      )}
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
