import { registerRootComponent } from 'expo';

import { AppRoot } from '@/components/app/AppRoot';
import { provideServices } from '@/lib/services';
import { nativeServices } from '@/lib/services/native';

provideServices(nativeServices);
registerRootComponent(AppRoot);
