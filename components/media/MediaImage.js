import { Image } from 'expo-image';

import { useResolveApiUrl } from '../../hooks/useResolveApiUrl';

/**
 * Shows an image from the media store. Its signed URL changes with every
 * response, so the image is cached by ID and stays readable offline.
 */
export function MediaImage({ image, 'aria-label': label, ...imageProps }) {
  const resolveApiUrl = useResolveApiUrl();

  return (
    <Image
      source={{ uri: resolveApiUrl(image.signedUrl), cacheKey: image.id }}
      recyclingKey={image.id}
      cachePolicy='memory-disk'
      transition={150}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      {...imageProps}
    />
  );
}
