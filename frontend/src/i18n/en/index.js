import diseases from '@leafwall/core/wording/en/diseases.json';
import infection from '@leafwall/core/wording/en/infection.json';
import mapping from '@leafwall/core/wording/en/mapping.json';
import tankSheet from '@leafwall/core/wording/en/tankSheet.json';
import terms from '@leafwall/core/wording/en/terms.json';
import walk from '@leafwall/core/wording/en/walk.json';
import access from './access.json';
import alerts from './alerts.json';
import auth from './auth.json';
import canopy from './canopy.json';
import common from './common.json';
import diagnosis from './diagnosis.json';
import dose from './dose.json';
import exportMessages from './exports.json';
import forms from './forms.json';
import imports from './imports.json';
import maps from './maps.json';
import navigation from './navigation.json';
import operations from './operations.json';
import plots from './plots.json';
import products from './products.json';
import records from './records.json';
import register from './register.json';
import risk from './risk.json';
import scans from './scans.json';
import season from './season.json';
import settings from './settings.json';
import sharing from './sharing.json';
import sprayers from './sprayers.json';
import sync from './sync.json';
import today from './today.json';
import traps from './traps.json';
import weather from './weather.json';

export const en = {
  access,
  alerts,
  auth,
  canopy,
  common,
  diagnosis,
  diseases,
  dose,
  exports: exportMessages,
  forms,
  imports,
  infection,
  mapping,
  maps,
  navigation,
  operations,
  plots,
  products,
  records,
  register,
  risk,
  scans,
  season,
  settings,
  sharing,
  sprayers,
  sync,
  tankSheet,
  terms,
  today,
  traps,
  walk,
  weather,
};
