import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/theme';
import type {Failure} from '../../models/failure';
import {useFailureText} from '../../utils/useFailureText';
import Button from './Button';
import EmptyState from './EmptyState';
import Notice from './Notice';
import Spinner from './Spinner';

interface UnloadedProps {
  loading: boolean;
  failure: Failure | null | undefined;
  onRetry: () => void;
  /** For one section of a screen rather than all of it. */
  compact?: boolean;
  /** What to show when loading found nothing. Absent: that the record is gone. */
  children?: ReactNode;
}

/** Stands where data would be: a spinner, why it failed with a retry, or the empty state. */
const Unloaded = ({
  loading,
  failure,
  onRetry,
  compact,
  children,
}: UnloadedProps) => {
  const {t} = useTranslation();
  const textOf = useFailureText();

  if (loading) {
    return (
      <View style={styles.waiting}>
        <Spinner size={compact ? 'small' : 'large'} />
      </View>
    );
  }
  if (!failure || failure.code === 'not_found') {
    return (
      children ?? (
        <EmptyState
          icon={SearchX}
          title={t('common.gone.title')}
          body={t('common.gone.body')}
        />
      )
    );
  }
  const retry = (
    <Button
      kind={compact ? 'quiet' : 'primary'}
      title={t('common.retry')}
      onPress={onRetry}
    />
  );
  return compact ? (
    <View>
      <Notice icon={CloudOff} text={textOf(failure)} />
      {retry}
    </View>
  ) : (
    <EmptyState
      icon={CloudOff}
      title={t('common.loadFailed')}
      body={textOf(failure)}>
      {retry}
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  waiting: {flexGrow: 1, justifyContent: 'center', padding: space.xl},
});

export default Unloaded;
