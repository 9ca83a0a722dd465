// What a phone needs before the app starts.
// Hermes has no plural rules, and without them i18next would give Korean readers English singulars.
import 'intl-pluralrules';
