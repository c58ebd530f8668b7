import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { AppRoot } from '@/components/app/AppRoot';
import { provideServices } from '@/lib/services';

import { simulateFontScale } from './fontScale';
import { browserServices } from './services';

// The bottom sheet calls currentlyFocusedInput, which react-native-web knows under an older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// On a phone, a text field has no focus outline and a multiline one grows with its text.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>input, textarea { outline: none } textarea { field-sizing: content }</style>',
);

simulateFontScale();
provideServices(browserServices);
registerRootComponent(AppRoot);
