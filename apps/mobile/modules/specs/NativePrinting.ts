import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Paths are absolute and lengths are in points. */
export interface Spec extends TurboModule {
  /** `jobId` is set where the system goes on to say how the job ends. */
  print(
    path: string,
    jobName: string,
    width: number,
    height: number,
    landscape: boolean,
    duplex: string,
    grayscale: boolean,
    photo: boolean,
    borderless: boolean,
  ): Promise<{ printed: boolean; printerKey?: string; jobId?: string }>;
  /** Gives `completed`, `cancelled` or `failed` once the job has ended. */
  jobEnding(jobId: string): Promise<string>;
  /** `page` is width, height, then the top, right, bottom and left margins. */
  renderHtml(path: string, outputPath: string, page: number[]): Promise<void>;
  renderDocument(path: string, outputPath: string, page: number[]): Promise<void>;
  renderWebView(viewTag: number, outputPath: string, page: number[]): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('WPPrinting');
