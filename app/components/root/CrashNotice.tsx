import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import Button from '../shared/Button';
import EmptyState from '../shared/EmptyState';
import ScrollBody from '../shared/ScrollBody';

const CrashNotice = ({resetErrorBoundary}: FallbackProps) => {
  const {t} = useTranslation();
  return (
    <ScrollBody>
      <StatusBar barStyle="dark-content" />
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        body={t('common.crash.body')}>
        <Button title={t('common.crash.action')} onPress={resetErrorBoundary} />
      </EmptyState>
    </ScrollBody>
  );
};

export default CrashNotice;
