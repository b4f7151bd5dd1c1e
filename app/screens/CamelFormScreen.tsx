import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PhotoCard from '../components/camelForm/PhotoCard';
import ProfileFields from '../components/camelForm/ProfileFields';
import {useCamelEditor} from '../components/camelForm/useCamelEditor';
import DangerAction from '../components/shared/DangerAction';
import DiscardGuard from '../components/shared/DiscardGuard';
import PinnedFooter from '../components/shared/PinnedFooter';
import Screen from '../components/shared/Screen';
import ScrollBody from '../components/shared/ScrollBody';
import SubmitButton from '../components/shared/SubmitButton';
import type {ScreenProps} from '../navigation/routes';
import {deleteCamel} from '../redux/actions/camels';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectCamel} from '../redux/selectors';

const CamelFormScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'CamelForm'>) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => selectCamel(state, params.camelId));
  // As it was when the form opened.
  const [camel] = useState(current);
  const {form, photo, submit, isUnsaved} = useCamelEditor(camel, () =>
    navigation.goBack(),
  );

  return (
    <Screen
      title={t(camel ? 'camels.form.editTitle' : 'camels.form.newTitle')}
      subtitle={camel?.name}>
      <ScrollBody>
        <PhotoCard photo={photo} />
        <ProfileFields form={form} />
        {camel && (
          <DangerAction
            action={t('camels.remove.action')}
            title={t('camels.remove.title', {name: camel.name})}
            body={t('camels.remove.body')}
            confirmTitle={t('common.delete')}
            onConfirm={async () => {
              await dispatch(deleteCamel(camel.id));
              navigation.popToTop();
            }}
          />
        )}
      </ScrollBody>
      <PinnedFooter>
        <SubmitButton
          title={t('common.save')}
          action={submit}
          disabled={photo.pick.pending}
        />
      </PinnedFooter>
      <DiscardGuard active={isUnsaved && !current?.deleted} />
    </Screen>
  );
};

export default CamelFormScreen;
