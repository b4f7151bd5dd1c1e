import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {palette, space} from '../../assets/theme';
import {useServices} from '../../context/ServicesContext';
import {useIsCramped} from '../../utils/useIsCramped';
import Button from '../shared/Button';
import Card from '../shared/Card';
import Icon from '../shared/Icon';
import IconButton from '../shared/IconButton';
import Notice from '../shared/Notice';
import Row from '../shared/Row';
import Spinner from '../shared/Spinner';
import Thumbnail from '../shared/Thumbnail';
import type {PhotoChoice} from './usePhotoChoice';

interface PhotoCardProps {
  photo: PhotoChoice;
}

const SIDE_DP = 108;

const PhotoCard = ({
  photo: {uri, hasPhoto, cameraStatus, problem, pick, remove},
}: PhotoCardProps) => {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const cramped = useIsCramped();
  return (
    <Card>
      <Row gap="lg">
        <View style={styles.frame}>
          {pick.pending ? (
            <Spinner />
          ) : uri ? (
            <Thumbnail
              uri={uri}
              name={t('camels.photo.title')}
              size={SIDE_DP}
            />
          ) : (
            <Icon icon={Camera} color="sandInk" size={36} />
          )}
          {hasPhoto && (
            <View style={styles.corner}>
              <IconButton
                floating
                icon={Trash}
                color="red"
                size={20}
                label={t('camels.photo.remove')}
                onPress={remove}
              />
            </View>
          )}
        </View>
        <View style={styles.sources}>
          {(cameraStatus === 'granted' || cameraStatus === 'askable') && (
            <Button
              kind="outline"
              icon={cramped ? undefined : Camera}
              title={t('camels.photo.take')}
              onPress={() => pick.run('camera')}
            />
          )}
          <Button
            kind="outline"
            icon={cramped ? undefined : Images}
            title={t('camels.photo.choose')}
            onPress={() => pick.run('gallery')}
          />
        </View>
      </Row>
      {problem && <Notice tone="danger" text={problem} />}
      {cameraStatus === 'blocked' && (
        <View>
          <Notice text={t('camels.photo.cameraOff')} />
          <Button
            kind="quiet"
            title={t('common.permission.openSettings')}
            onPress={() => void permissions.openSettings()}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: SIDE_DP,
    height: SIDE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIDE_DP / 6,
    backgroundColor: palette.sand,
  },
  corner: {position: 'absolute', bottom: -space.sm, end: -space.sm},
  sources: {flex: 1, gap: space.sm},
});

export default PhotoCard;
