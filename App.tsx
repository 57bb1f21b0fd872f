export { Root as App } from './src/shell/Root';
