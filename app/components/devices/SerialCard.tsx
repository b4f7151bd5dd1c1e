import {deviceClaimSchema, type DeviceClaim} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useSchemaForm} from '../../utils/useSchemaForm';
import FormField from '../shared/FormField';
import SubmitButton from '../shared/SubmitButton';
import WayCard from './WayCard';

interface SerialCardProps {
  onClaim: (claim: DeviceClaim) => Promise<unknown>;
}

const SerialCard = ({onClaim}: SerialCardProps) => {
  const {t} = useTranslation();
  const {form, submit} = useSchemaForm(
    deviceClaimSchema,
    {serial: ''},
    onClaim,
    {device_not_found: 'serial', device_taken: 'serial'},
  );

  return (
    <WayCard type="trackerB" title={t('devices.add.hardware')}>
      <FormField
        control={form.control}
        name="serial"
        label={t('devices.add.serial')}
        hint={t('devices.add.serialHint')}
        leftToRight
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit.run}
      />
      <SubmitButton title={t('common.add')} action={submit} />
    </WayCard>
  );
};

export default SerialCard;
