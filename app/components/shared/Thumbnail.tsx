import {weakMapMemoize} from '@reduxjs/toolkit';
import {memo} from 'react';
import {Image, StyleSheet} from 'react-native';
import {initialOf} from '../../utils/useCamelWords';
import InitialTile from './InitialTile';

interface ThumbnailProps {
  uri: string | null;
  name: string;
  size: number;
}

/** A square photo, or the name's initial on sand. */
const Thumbnail = ({uri, name, size}: ThumbnailProps) => {
  const {square, letter} = stylesAt(size);
  return uri ? (
    <Image source={{uri}} aria-label={name} style={square} />
  ) : (
    <InitialTile initial={initialOf(name)} style={square} textStyle={letter} />
  );
};

const stylesAt = weakMapMemoize((size: number) =>
  StyleSheet.create({
    square: {width: size, height: size, borderRadius: size / 6},
    letter: {fontSize: size / 2.6, lineHeight: size / 1.5},
  }),
);

export default memo(Thumbnail);
