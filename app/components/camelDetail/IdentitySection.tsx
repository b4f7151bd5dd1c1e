import type {Camel} from '@midmar/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import Card from '../shared/Card';
import FactList from '../shared/FactList';
import SectionTitle from '../shared/SectionTitle';

interface IdentitySectionProps {
  camel: Camel;
}

const FIELDS = ['registrationNo', 'microchipNo', 'ownerLabel'] as const;

const IdentitySection = ({camel}: IdentitySectionProps) => {
  const {t} = useTranslation();
  const format = useFormat();
  const facts = FIELDS.flatMap<[string, string]>(field => {
    const value = camel[field];
    const label = t(`edits.fields.${field}`);
    return value
      ? [[label, field === 'ownerLabel' ? value : format.code(value)]]
      : [];
  });

  return (
    facts.length > 0 && (
      <>
        <SectionTitle title={t('camels.form.identity')} />
        <Card>
          <FactList facts={facts} />
        </Card>
      </>
    )
  );
};

export default IdentitySection;
