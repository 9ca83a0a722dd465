// A phone has all the code already: see the web twin.
export { default } from './Workspace';
