import {deviceClaimSchema, type DeviceClaim} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFailureText} from '../../utils/useFailureText';
import {useSchemaForm} from '../../utils/useSchemaForm';
import Button from '../shared/Button';
import FailureNotice from '../shared/FailureNotice';
import FormField from '../shared/FormField';
import WayCard from './WayCard';

interface SerialCardProps {
  onClaim: (claim: DeviceClaim) => Promise<unknown>;
}

const SerialCard = ({onClaim}: SerialCardProps) => {
  const {t} = useTranslation();
  const textOf = useFailureText();
  const {form, submit} = useSchemaForm(
    deviceClaimSchema,
    {serial: ''},
    onClaim,
  );
  const {failure} = submit;
  const isAboutSerial =
    failure?.code === 'device_not_found' || failure?.code === 'device_taken';

  return (
    <WayCard type="trackerB" title={t('devices.add.hardware')}>
      <FormField
        control={form.control}
        name="serial"
        label={t('devices.add.serial')}
        hint={t('devices.add.serialHint')}
        error={isAboutSerial ? textOf(failure) : undefined}
        leftToRight
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChange={submit.dismiss}
        onSubmitEditing={submit.run}
      />
      {!isAboutSerial && <FailureNotice failure={failure} />}
      <Button
        title={t('common.add')}
        busy={submit.pending}
        onPress={submit.run}
      />
    </WayCard>
  );
};

export default SerialCard;
