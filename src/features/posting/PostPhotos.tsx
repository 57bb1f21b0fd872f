import type { ReactElement } from 'react';

import { photoAddress } from '../../services/backend/browse';
import { Photo } from './Photo';

type Props = { photoUrls: string[]; isHidden: boolean };

export function PostPhotos({ photoUrls, isHidden }: Props): ReactElement[] {
  // The server withholds a hidden item's photos, even from its owner.
  return (isHidden ? [] : photoUrls).map((url, index) => (
    <Photo key={url} uri={photoAddress(url)} number={index + 1} />
  ));
}
