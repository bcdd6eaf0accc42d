import { configure } from '@testing-library/react-native';
import '../../../src/i18n';

configure({ asyncUtilTimeout: 15_000 });
