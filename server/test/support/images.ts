import sharp from 'sharp';

export const plainImage = (background: string, width = 300, height = 300) =>
  sharp({create: {width, height, channels: 4, background}});
