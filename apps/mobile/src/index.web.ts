import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { WebRoot } from './features/shell/WebRoot';

registerRootComponent(WebRoot);
