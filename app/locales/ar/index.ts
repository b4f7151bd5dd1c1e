export {default as account} from './account';
export {default as common} from './common';
export {default as edits} from './edits';
export {default as failures} from './failures';
export {default as live} from './live';
export {default as problems} from './problems';
export {default as settings} from './settings';
export {default as units} from './units';
