export {default as Dunes} from './dunes.svg';
export {default as Logo} from './logo.svg';
