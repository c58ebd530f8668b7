import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { AppRoot } from '@/components/app/AppRoot';
import { provideServices } from '@/lib/services';

import { browserServices } from './services';

// The bottom sheet calls currentlyFocusedInput, which react-native-web knows under an older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// A phone draws no focus outline around a text field.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');

provideServices(browserServices);
registerRootComponent(AppRoot);
