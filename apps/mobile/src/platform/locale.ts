import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { getCountry } from 'react-native-localize';

export const region: string | undefined = getCountry();
