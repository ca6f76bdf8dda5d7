import common from './common.ts';
import convert from './convert.ts';
import editor from './editor.ts';
import jobs from './jobs.ts';
import library from './library.ts';
import network from './network.ts';
import office from './office.ts';
import preview from './preview.ts';
import printers from './printers.ts';
import scan from './scan.ts';
import settings from './settings.ts';
import sources from './sources.ts';
import subscription from './subscription.ts';
import tips from './tips.ts';

export const en = {
  common,
  convert,
  editor,
  jobs,
  library,
  network,
  office,
  preview,
  printers,
  scan,
  settings,
  sources,
  subscription,
  tips,
};

export type Catalogue = typeof en;
