import {MAX_PHOTO_BYTES, type Camel} from '@midmar/core';
import {fromByteArray} from 'base64-js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {removeCamelPhoto, setCamelPhoto} from '../../redux/actions/camels';
import {useAppDispatch, useCamelPhoto} from '../../redux/hooks';
import type {PhotoSource} from '../../services/photos';
import {useAction} from '../../utils/useAction';
import {usePermission} from '../../utils/usePermission';

type Chosen =
  {kind: 'kept' | 'removed'} | {kind: 'picked'; jpeg: ArrayBuffer; uri: string};

const PROBLEMS = {
  denied: 'camels.photo.denied',
  unavailable: 'camels.photo.unavailable',
  not_an_image: 'failures.not_an_image',
  too_large: 'failures.too_large',
} as const;

const dataUriOf = (jpeg: ArrayBuffer) =>
  `data:image/jpeg;base64,${fromByteArray(new Uint8Array(jpeg))}`;

/** The photo in the camel form. Nothing is stored until `saveTo`. */
export const usePhotoChoice = (camel: Camel | undefined) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {photos} = useServices();
  const camera = usePermission('camera');
  const keptUri = useCamelPhoto(camel?.id, 'full');
  const [chosen, setChosen] = useState<Chosen>({kind: 'kept'});
  const [refused, setRefused] = useState<keyof typeof PROBLEMS | null>(null);
  // After a first refusal Android would still ask again.
  const [declined, setDeclined] = useState(false);

  const pick = useAction(async (source: PhotoSource) => {
    setRefused(null);
    if (source === 'camera' && (await camera.request()) !== 'granted') {
      setDeclined(true);
      return;
    }
    const picked = await photos.pickSquare(source, {
      title: t('camels.photo.crop'),
      choose: t('camels.photo.use'),
      cancel: t('common.cancel'),
    });
    if (picked.outcome !== 'picked') {
      setRefused(picked.outcome === 'cancelled' ? null : picked.outcome);
    } else if (picked.jpeg.byteLength > MAX_PHOTO_BYTES) {
      setRefused('too_large');
    } else {
      setChosen({
        kind: 'picked',
        jpeg: picked.jpeg,
        uri: dataUriOf(picked.jpeg),
      });
    }
  });

  const isKept = chosen.kind === 'kept' && Boolean(camel?.photoUrl);
  const problem = pick.failure ? 'unavailable' : refused;
  return {
    uri: chosen.kind === 'picked' ? chosen.uri : isKept ? keptUri : null,
    hasPhoto: isKept || chosen.kind === 'picked',
    isChanged: chosen.kind !== 'kept',
    cameraStatus:
      declined && camera.status === 'askable' ? 'blocked' : camera.status,
    problem: problem && t(PROBLEMS[problem]),
    pick,
    remove: () => setChosen({kind: camel?.photoUrl ? 'removed' : 'kept'}),
    saveTo: async (camelId: string) => {
      if (chosen.kind === 'picked') {
        await dispatch(setCamelPhoto(camelId, chosen.jpeg));
      } else if (chosen.kind === 'removed') {
        await dispatch(removeCamelPhoto(camelId));
      }
    },
  };
};

export type PhotoChoice = ReturnType<typeof usePhotoChoice>;
