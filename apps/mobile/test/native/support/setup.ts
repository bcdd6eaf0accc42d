import { configure } from '@testing-library/react-native';
import { PermissionsAndroid } from 'react-native';
import '../../../src/i18n';

configure({ asyncUtilTimeout: 15_000 });

jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

// Queries and lists update on timers of their own, which tests await with `findBy`, not `act`.
const reportError = console.error;
console.error = (...details: unknown[]) => {
  if (!String(details[0]).includes('not wrapped in act')) reportError(...details);
};
