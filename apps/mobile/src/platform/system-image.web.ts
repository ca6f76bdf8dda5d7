import { host } from './host.web';

export const convertToJpeg = (...input: [path: string, outputPath: string, maxSide: number]): Promise<void> =>
  host.call('convertToJpeg', input);
