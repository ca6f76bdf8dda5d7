import { createNavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Catalogue } from '@wireless-printing/core/strings/en/index';

export type Routes = {
  Tabs: undefined;
  Preview: { documentId: string };
  Document: { documentId: string };
  Editor: { documentId: string; placeId?: string };
  JobResult: { jobId: string };
  Printers: undefined;
  Paywall: undefined;
  Tip: { id: keyof Catalogue['tips']['articles'] };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export const navigator = createNavigationContainerRef<Routes>();
