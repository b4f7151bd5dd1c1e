export type PhotoSource = 'camera' | 'gallery';

export type PickedPhoto =
  | {outcome: 'picked'; jpeg: ArrayBuffer}
  | {outcome: 'cancelled' | 'denied' | 'unavailable' | 'not_an_image'};

export interface CropperLabels {
  title: string;
  choose: string;
  cancel: string;
}

export interface PhotoService {
  /** Lets the user take or choose a photo and crop it to a square of `PHOTO_SIDE_PX`. */
  pickSquare: (
    source: PhotoSource,
    labels: CropperLabels,
  ) => Promise<PickedPhoto>;
}
