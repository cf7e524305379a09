import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Images } from '@/platform/types';

const JPEG_QUALITY = 0.8;

export const images: Images = {
  async resizeToJpeg(uri, maxSidePx) {
    const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
    const image = await context.renderAsync();
    try {
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
      return result.uri;
    } finally {
      // The bitmap is native memory, which the garbage collector would free late.
      image.release();
      context.release();
    }
  },
};
