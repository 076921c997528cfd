import './global.css';
import './src/shell/coveredPages.css';
import { registerRootComponent } from 'expo';
import { App } from '@/shell/App';

registerRootComponent(App);
