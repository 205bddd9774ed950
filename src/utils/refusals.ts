export { codeOf, isTransient } from '../../client/refusals';
