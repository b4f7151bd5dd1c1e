import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../assets/theme';
import {useIsCramped} from '../../utils/useIsCramped';
import Button from '../shared/Button';
import Card from '../shared/Card';
import IconButton from '../shared/IconButton';

interface PairingCardProps {
  changeLabel: string;
  onChange: () => void;
  children: ReactNode;
}

/** A camel's device, or a device's camel, with the way to change it. */
const PairingCard = ({changeLabel, onChange, children}: PairingCardProps) => {
  const {t} = useTranslation();
  const cramped = useIsCramped();
  const change = {label: changeLabel, onPress: onChange};

  return (
    <Card style={styles.card}>
      {children}
      {cramped ? (
        <IconButton icon={ArrowLeftRight} {...change} />
      ) : (
        <Button kind="quiet" title={t('devices.detail.change')} {...change} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingEnd: space.xs,
  },
});

export default PairingCard;
