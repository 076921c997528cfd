import { createInstance } from 'i18next';
import { coach } from './coach';
import { common, shell } from './common';
import { exercise } from './exercise';
import { history, progress } from './history';
import { log } from './log';
import { builder, plans } from './plans';
import { settings } from './settings';
import { workout } from './workout';
import { library } from './library';
import { welcome } from './welcome';

const translation = {
  common,
  shell,
  exercise,
  log,
  builder,
  plans,
  workout,
  history,
  progress,
  settings,
  welcome,
  coach,
  library,
};

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface merges
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React draws strings as text, so escaping would show as "&amp;" in a plan's name.
  interpolation: { escapeValue: false },
});

/** The language is fixed for the life of the app, so components call this directly. A wrong key fails the type check. */
export const t = i18n.t;
