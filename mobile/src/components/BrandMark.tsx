import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import markImage from '../../assets/mark.png';

export function BrandMark({ size }: { size: number }): ReactNode {
  return <Image alt="" source={markImage} style={{ width: size, height: size }} />;
}
