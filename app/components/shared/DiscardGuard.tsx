import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

interface DiscardGuardProps {
  /** True while the screen holds something unsaved. False while saving, or the save could not leave. */
  active: boolean;
}

/** Asks before the user leaves a form and loses what they entered. */
const DiscardGuard = ({active}: DiscardGuardProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(active, ({data}) => setLeaving(data.action));

  return (
    leaving && (
      <ConfirmSheet
        danger
        title={t('common.discard.title')}
        body={t('common.discard.body')}
        confirmTitle={t('common.discard.confirm')}
        cancelTitle={t('common.discard.keep')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
};

export default DiscardGuard;
