import {useDeferredValue, useEffect} from 'react';
import type {MaybeId} from '../../models/records';
import {selectCamel, selectIsOffline} from '../selectors';
import {ignore} from '../sync/background';
import {findPhoto, photoFileName, type PhotoSize} from '../sync/photoFiles';
import {asUser} from '../sync/userScope';
import {useAppDispatch, useAppSelector} from './store';

const usePhotoFile = (photoUrl: string | null | undefined, size: PhotoSize) => {
  const dispatch = useAppDispatch();
  const name = photoUrl && photoFileName(photoUrl, size);
  const uri = useAppSelector(state => (name ? state.photos[name] : undefined));
  const isMissing = Boolean(name) && !uri;
  // A download that failed is tried again when the connection is back.
  const isCutOff = useAppSelector(state => isMissing && selectIsOffline(state));
  // Deferred, so that a list's new rows are drawn before their files are looked for.
  const wanted = useDeferredValue(isMissing && photoUrl, false);

  useEffect(() => {
    if (wanted) {
      dispatch(asUser(scope => findPhoto(scope, wanted, size))).catch(ignore);
    }
  }, [dispatch, wanted, size, isCutOff]);

  return uri;
};

/** A local URI for `Image`, or null. An unsent photo comes first, and the thumbnail stands in for a missing full photo. */
export const useCamelPhoto = (
  camelId: MaybeId,
  size: PhotoSize,
): string | null => {
  const photoUrl = useAppSelector(
    state => selectCamel(state, camelId)?.photoUrl,
  );
  const thumbnail = usePhotoFile(photoUrl, 'thumbnail');
  const full = usePhotoFile(size === 'full' ? photoUrl : null, 'full');
  return full ?? thumbnail ?? null;
};
