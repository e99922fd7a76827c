// SCAFFOLD
import type { ImageProcessor } from '@/platform/photos';

export const imageProcessor = {} as ImageProcessor;
